import { deviceLanguage } from '@unocho/native/device/language';

// Kept out of the translations, which ship.
const WORDS = {
  en: {
    watch: {
      paused: 'Paused',
      hint: 'Count along on your phone',
      connect: 'Connect',
      disconnect: 'Disconnect',
    },
    billing: {
      title: 'Stand-in store',
      text: 'Nothing is charged here. Choose how this purchase ends.',
      ok: 'Approve',
      declined: 'Decline',
      unavailable: 'Be unavailable',
      cancelled: 'Cancel',
    },
  },
  es: {
    watch: {
      paused: 'En pausa',
      hint: 'Empieza a contar en el teléfono',
      connect: 'Conectar',
      disconnect: 'Desconectar',
    },
    billing: {
      title: 'Tienda de prueba',
      text: 'Aquí no se cobra nada. Elige cómo termina esta compra.',
      ok: 'Aprobar',
      declined: 'Rechazar',
      unavailable: 'No estar disponible',
      cancelled: 'Cancelar',
    },
  },
};

/** A real store and a real watch speak the device's language, not the app's. */
export const standInWords = () => WORDS[deviceLanguage()];

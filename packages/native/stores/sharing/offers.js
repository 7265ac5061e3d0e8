import { create } from 'zustand';

/** Each `{ audio }` or `{ text }` from another app, until Add Song takes it. */
export const useOffers = create(() => ({ offers: [] }));

export const offerSong = (offer, navigation) => {
  useOffers.setState(({ offers }) => ({ offers: [...offers, offer] }));
  navigation.navigate('AddSong');
};

export const dropOffer = (taken) =>
  useOffers.setState(({ offers }) => ({
    offers: offers.filter((offer) => offer !== taken),
  }));

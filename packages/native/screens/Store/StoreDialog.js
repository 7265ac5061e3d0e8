import { useNavigation } from '@react-navigation/native';
import { hasPremium } from '@unocho/core/premium';
import { useEffect, useState } from 'react';
import { Note } from '../../components/Note';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useTranslator } from '../../hooks/useTranslator';
import {
  loadOffer,
  purchase,
  restorePurchases,
  useEntitlements,
} from '../../stores/entitlements';
import { PremiumPitch } from './PremiumPitch';

export const StoreDialog = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  const isOwned = useEntitlements(({ entitlements }) =>
    hasPremium(entitlements),
  );
  const [offer, setOffer] = useState(null);
  const [outcome, setOutcome] = useState(null);

  const ask = async (request) => {
    setOutcome(null);
    const answer = await request();
    if (answer.offer) setOffer(answer.offer);
    else setOutcome(answer.status);
  };
  const { run: findOffer, isBusy: isFinding } = useAction(() => ask(loadOffer));
  const buying = useAction(() => ask(() => purchase(offer.id)));
  const restoring = useAction(() => ask(restorePurchases));
  useEffect(() => {
    findOffer();
  }, [findOffer]);

  const owned = (
    <>
      <Notice kind="good" text={t('store.owned')} />
      <PillButton label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
  const onSale = (
    <>
      {outcome && (
        <Notice
          kind={outcome === 'declined' ? 'danger' : 'warning'}
          // An ok that leaves Premium locked found nothing to restore.
          text={t(`store.outcome.${outcome === 'ok' ? 'notOwned' : outcome}`)}
          action={!offer && { label: t('common.tryAgain'), onPress: findOffer }}
        />
      )}
      {(offer || isFinding) && (
        <PillButton
          label={
            offer ? t('store.buy', { price: offer.price }) : t('store.asking')
          }
          isBusy={isFinding || buying.isBusy}
          isDisabled={!offer}
          onPress={buying.run}
        />
      )}
      <PillButton
        kind="outline"
        label={t('store.restore')}
        isBusy={restoring.isBusy}
        onPress={restoring.run}
      />
    </>
  );
  return (
    <Screen title={t('store.title')} footer={isOwned ? owned : onSale}>
      <PremiumPitch />
      <Note isCentred>{t('store.alwaysFree')}</Note>
    </Screen>
  );
};

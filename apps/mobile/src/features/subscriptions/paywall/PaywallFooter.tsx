import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { LegalNotice } from '../../../components/LegalNotice';
import { STORE_LABELS } from '../subscriptionText';
import { getPaywallAction, type PaywallSelection } from './paywallAction';
import { PaywallButton, type PaywallState } from './PaywallButton';
import { PaywallNotice } from './PaywallNotice';
import { selectNotice } from './selectNotice';

function describeBilling(selection: PaywallSelection): string {
  const { offer, subscription } = selection;
  const action = getPaywallAction(selection);
  if (action === 'manage' || action === 'manageElsewhere') {
    return subscription?.renewalTier ? 'Renews monthly until you cancel.' : 'Renewal is off.';
  }
  if (!offer) return 'Renews monthly until you cancel.';
  const terms = `${offer.displayPrice} a month until you cancel.`;
  return action === 'startTrial' ? `Then ${terms}` : terms;
}

export function PaywallFooter(props: PaywallState): ReactNode {
  const { selection, offersState, checkout } = props;
  const { subscription } = selection;
  const noticeName = selectNotice(selection, offersState.status, checkout.lastStatus);

  return (
    <>
      {noticeName && <PaywallNotice name={noticeName} />}
      {subscription && getPaywallAction(selection) === 'manageElsewhere' && (
        <Banner
          icon={Store}
          title={`Billed through ${STORE_LABELS[subscription.store]}.`}
          message="Change or cancel your plan there."
        />
      )}
      <PaywallButton {...props} />
      <LegalNotice text={describeBilling(selection)} privacyLabel="Privacy" />
    </>
  );
}

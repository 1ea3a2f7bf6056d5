import type { ReactElement } from 'react';

import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { Banner } from '../common/Banner';

/** Says what works while the institution is pending or suspended. Renders nothing otherwise. */
export function InstitutionStatusBanner(): ReactElement | null {
  const { institution } = useIdentity();
  const navigation = useStackNavigation();

  if (institution?.status === 'pending') {
    return (
      <Banner
        tone="warning"
        icon="clock-outline"
        message="Waiting for approval. You can set up groups, prices and candidates now. Invitations go out once you are approved."
      />
    );
  }
  if (institution?.status === 'suspended') {
    return (
      <Banner
        tone="danger"
        icon="pause-circle-outline"
        message={`${institution.name} is suspended. Everything can still be read, and a started test can be finished.`}
        action={{ label: 'Get help', onPress: () => navigation.navigate('Support') }}
      />
    );
  }
  return null;
}

import type { ReactElement } from 'react';

import { Badge, ListCard, ListRow, Section } from '@/components';
import { OccupationCredits } from '@/components/careers/OccupationCredits';
import { OccupationIcon } from '@/components/careers/OccupationIcon';

import type { CareersBlock } from '../../document/types';

export interface CareerActions {
  onOpenCareer?: (occupationId: string) => void;
  onOpenAllCareers?: () => void;
}

export function CareerList({
  title,
  items,
  onOpenCareer,
  onOpenAllCareers,
}: CareersBlock & CareerActions): ReactElement {
  return (
    <Section
      title={title}
      action={onOpenAllCareers && { label: 'See all', onPress: onOpenAllCareers }}
    >
      <ListCard>
        {items.map(({ occupation, subtitle, badge }) => (
          <ListRow
            key={occupation.id}
            title={occupation.title}
            subtitle={subtitle}
            leading={<OccupationIcon occupation={occupation} size={36} />}
            trailing={badge && <Badge {...badge} />}
            onPress={onOpenCareer && (() => onOpenCareer(occupation.id))}
          />
        ))}
      </ListCard>
      <OccupationCredits occupations={items.map(item => item.occupation)} />
    </Section>
  );
}

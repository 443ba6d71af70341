import type { StartingPoint } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ComingSoonTile } from '../common/ComingSoonTile';
import { MenuRow, type MenuEntry } from '../common/MenuRow';
import { SectionHeading } from '../common/SectionHeading';
import { UNIT_ICONS } from '../units/unitIcons';

const OFFERS: (Omit<MenuEntry, 'onPress'> & { start: StartingPoint })[] = [
  {
    start: 'shopsAndHomes',
    icon: UNIT_ICONS.shutter,
    label: 'Shops below, homes above',
    detail: 'Shutters on the ground, flats upstairs',
  },
  { start: 'flats', icon: UNIT_ICONS.flat, label: 'Flats', detail: 'A few on each floor' },
  { start: 'rooms', icon: UNIT_ICONS.room, label: 'Rooms', detail: 'Let one by one' },
  {
    start: 'floors',
    icon: UNIT_ICONS.floor,
    label: 'Floor by floor',
    detail: 'One tenant to a floor',
  },
  {
    start: 'house',
    icon: UNIT_ICONS.house,
    label: 'A whole house',
    detail: 'One tenant for all of it',
  },
];

/** What an empty property shows in place of its units. */
export function StartingPoints({ propertyId }: { propertyId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title="How do you let it?" />
      <AppText tone="muted" className="-mt-2">
        Pick the closest. You set the floors, numbers and rent next, and can change all of it later.
      </AppText>
      <Card flush className="py-1">
        {OFFERS.map(({ start, ...offer }) => (
          <MenuRow
            key={start}
            {...offer}
            chevron
            onPress={() => navigation.navigate('AddMany', { propertyId, start })}
          />
        ))}
      </Card>
      <ComingSoonTile feature="Reports" icon="bar-chart-outline" />
    </>
  );
}

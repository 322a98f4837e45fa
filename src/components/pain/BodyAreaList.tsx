import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBodyAreaLabel } from '@/lib/pain/bodyAreaLabels';
import { BODY_REGIONS } from '@/lib/pain/bodyRegions';

import { DividedList } from '../ui/DividedList';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import type { BodySelectionProps } from './BodyMap';

/** The body map as checkboxes. */
export function BodyAreaList({ view, selectedAreas, onToggle }: BodySelectionProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
      <DividedList>
        {BODY_REGIONS[view].map(({ code }) => (
          <ListRow
            key={code}
            accessibilityRole="checkbox"
            aria-checked={selectedAreas.includes(code)}
            title={getBodyAreaLabel(t, code)}
            trailing={
              selectedAreas.includes(code) ? (
                <Icon name="checkbox" color="primary" />
              ) : (
                <Icon name="square-outline" color="controlBorder" />
              )
            }
            onPress={() => onToggle(code)}
          />
        ))}
      </DividedList>
    </View>
  );
}

import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrefersBodyList } from '@/hooks/pain/usePrefersBodyList';
import { toggleItems } from '@/lib/forms/selection';
import { getBodyAreaLabel, groupBodyAreas } from '@/lib/pain/bodyAreaLabels';
import {
  BODY_VIEWS,
  type BodyArea,
  type BodyView,
  listSelectedRegions,
  WHOLE_BODY,
} from '@/lib/pain/bodyRegions';

import { Chip } from '../ui/Chip';
import type { FieldProps } from '../ui/form/FormField';
import { HeaderButton } from '../ui/HeaderButton';
import { Row } from '../ui/Row';
import { SegmentedButtons } from '../ui/SegmentedButtons';
import { Surface } from '../ui/Surface';
import { BodyAreaList } from './BodyAreaList';
import { BodyMap } from './BodyMap';

/** Memoized, because a submit renders every `FormField` twice. */
export const BodyAreasField = memo(function BodyAreasField({
  value,
  onChange,
}: FieldProps<BodyArea[]>): ReactNode {
  const { t } = useTranslation();
  const prefersList = usePrefersBodyList();
  const [listChoice, setListChoice] = useState<boolean>();
  const [view, setView] = useState<BodyView>('front');
  const isList = listChoice ?? prefersList;
  const Selector = isList ? BodyAreaList : BodyMap;
  const selectedRegions = value.filter((area) => area !== WHOLE_BODY);
  const toggleAreas = (areas: BodyArea[]): void => onChange(toggleItems(value, areas));

  function getViewLabel(
    option: BodyView,
    key: 'pain.viewWithCount' | 'pain.viewWithCountLabel',
  ): string {
    const name = t(`body.views.${option}`);
    const areaCount = listSelectedRegions(option, value).length;
    return areaCount === 0 ? name : t(key, { view: name, areaCount });
  }

  return (
    <Surface
      title={t('pain.whereTitle')}
      accessory={
        <HeaderButton
          icon={isList ? 'body-outline' : 'list'}
          label={t(isList ? 'pain.showMap' : 'pain.showList')}
          onPress={() => setListChoice(!isList)}
        />
      }
    >
      <SegmentedButtons
        label={t('pain.whereTitle')}
        options={BODY_VIEWS}
        getLabel={(option) => getViewLabel(option, 'pain.viewWithCount')}
        getSpokenLabel={(option) => getViewLabel(option, 'pain.viewWithCountLabel')}
        value={view}
        onChange={setView}
      />
      <Selector view={view} selectedAreas={value} onToggle={(area) => toggleAreas([area])} />
      <Row layout="wrap">
        {groupBodyAreas(t, selectedRegions).map(({ label, areas }) => (
          <Chip key={label} isSelected label={label} onPress={() => toggleAreas(areas)} />
        ))}
        <Chip
          label={getBodyAreaLabel(t, WHOLE_BODY)}
          isSelected={value.includes(WHOLE_BODY)}
          onPress={() => toggleAreas([WHOLE_BODY])}
        />
      </Row>
    </Surface>
  );
});

import licences from '@content/licences.json';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListContent } from '../ui/screen/ListContent';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { Surface } from '../ui/Surface';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const items = [
    ...licences.packages.map(({ name, licence, copyright }) => ({
      id: name,
      text: `${licence}\n${copyright}`.trim(),
    })),
    ...Object.entries(licences.texts).map(([licence, text]) => ({
      id: t('settings.licenceText', { licence }),
      text,
    })),
  ];

  return (
    <Screen header={<ScreenHeader title={t('settings.licences')} />}>
      <ListContent
        data={items}
        renderItem={({ item }) => <Surface title={item.id} subtitle={item.text} />}
      />
    </Screen>
  );
}

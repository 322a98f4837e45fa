import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useIsVeryLargeText } from '@/hooks/ui/useIsLargeText';
import { getChildType, type Provider, type ProviderType } from '@/lib/providers/providers';
import { spacing } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

const ICONS = {
  institution: 'business-outline',
  facility: 'location-outline',
  staff: 'person-outline',
} as const;

interface ProviderTreeProps {
  provider: Provider;
  providers: Provider[];
}

/** One provider, and indented under it those that it contains. */
export function ProviderTree({ provider, providers }: ProviderTreeProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isVeryLargeText = useIsVeryLargeText();
  const { id, type, name, role, note } = provider;
  const childType = getChildType(provider);
  const children = providers.filter(({ parentId }) => parentId === id);

  function renderAddButton(newType: ProviderType): ReactNode {
    const label = t(`providers.${newType}.add`);
    const params = { parentId: id, type: newType };
    return (
      <Button
        variant="text"
        icon="add"
        label={label}
        aria-label={t('common.labelled', { label, value: name })}
        onPress={() => router.navigate({ pathname: '/providers/edit', params })}
        style={styles.addButton}
      />
    );
  }

  return (
    <>
      <ListRow
        icon={ICONS[type]}
        title={name}
        subtitle={[role, note].filter(Boolean).join('\n')}
        onPress={() => router.navigate({ pathname: '/providers/edit', params: { id } })}
      />
      {childType && (
        <View
          style={[
            styles.children,
            isVeryLargeText && styles.narrowIndent,
            { borderColor: colors.border },
          ]}
        >
          {children.map((child) => (
            <ProviderTree key={child.id} provider={child} providers={providers} />
          ))}
          {type === 'institution' && children.length === 0 && renderAddButton('staff')}
          {renderAddButton(childType)}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  children: {
    marginLeft: 11,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
  },
  narrowIndent: { marginLeft: 0, paddingLeft: spacing.xs },
  addButton: { alignSelf: 'flex-start' },
});

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { listAncestorNames, listProviders, type Provider } from '@/lib/providers/providers';
import { openDialog } from '@/stores/dialogStore';

import { Button } from '../ui/Button';
import { DialogButton } from '../ui/dialog/DialogButton';
import { OptionsDialog } from '../ui/dialog/OptionsDialog';
import { QueryFallback } from '../ui/QueryFallback';

interface StaffPickerProps {
  staffId: string | null;
  onSelect: (staff: Provider | null) => void;
}

export function StaffPicker({ staffId, onSelect }: StaffPickerProps): ReactNode {
  const { t } = useTranslation();
  const result = useDatabaseQuery(['providers'], listProviders);
  if (result.isError) return <QueryFallback result={result} />;

  const providers = result.data ?? [];
  const staff = providers.filter(({ type }) => type === 'staff');
  const selected = staff.find(({ id }) => id === staffId);

  function describeStaff(member: Provider | null): string {
    if (!member) return '';
    const parts = [member.role, ...listAncestorNames(providers, member)];
    return parts.filter(Boolean).join(t('common.detailSeparator'));
  }

  function openPicker(): void {
    openDialog(
      <OptionsDialog
        title={t('exercises.fields.taughtByText')}
        message={staff.length === 0 ? t('providers.noStaff') : undefined}
        options={selected ? [...staff, null] : staff}
        getLabel={(member) => member?.name ?? t('providers.noSelection')}
        getDescription={describeStaff}
        value={selected}
        onSelect={onSelect}
      >
        <DialogButton
          variant="outlined"
          label={t('providers.manage')}
          onPress={() => router.navigate('/providers')}
        />
      </OptionsDialog>,
    );
  }

  return (
    <Button
      variant="text"
      icon="people-outline"
      label={selected ? t('providers.linked', { name: selected.name }) : t('providers.choose')}
      disabled={result.isPending}
      onPress={openPicker}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });

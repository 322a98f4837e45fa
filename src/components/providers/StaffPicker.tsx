import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useProAction } from '@/hooks/pro/useProAction';
import { describeProvider, listProviders, type Provider } from '@/lib/providers/providers';
import { openDialog } from '@/stores/dialogStore';
import { useIsPro } from '@/stores/settingsStore';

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
  const isPro = useIsPro();
  const result = useDatabaseQuery({ key: ['providers'], read: listProviders });
  const providers = result.data ?? [];
  const staff = providers.filter(({ type }) => type === 'staff');
  const selected = staff.find(({ id }) => id === staffId);

  function openPicker(): void {
    openDialog(
      <OptionsDialog
        title={t('exercises.fields.taughtByText')}
        message={staff.length === 0 ? t('providers.noStaff') : undefined}
        options={selected ? [...staff, null] : staff}
        getLabel={(member) => member?.name ?? t('providers.noSelection')}
        getDescription={(member) => (member ? describeProvider(t, providers, member) : '')}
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

  const chooseStaff = useProAction('providers', openPicker);
  const label = selected ? t('providers.linked', { name: selected.name }) : t('providers.choose');

  if (result.isError) return <QueryFallback result={result} />;
  return (
    <Button
      variant="text"
      icon="people-outline"
      label={isPro ? label : t('providers.chooseWithPro')}
      disabled={result.isPending}
      onPress={chooseStaff}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });

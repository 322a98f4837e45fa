import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useAutosavedText } from '@/hooks/editor/useAutosavedText';
import { usePdfSharing } from '@/hooks/report/usePdfSharing';
import { useSaveSettings } from '@/hooks/settings/useSaveSettings';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { NAME_LIMIT } from '@/lib/forms/text';
import { getProfile, type Profile, updateProfile } from '@/lib/report/profile';
import { getAllowedDayCount } from '@/lib/report/report';
import { getRangeEndingOn } from '@/lib/time/calendar';
import { formatDateRange } from '@/lib/time/formatDateRange';
import { useToday } from '@/stores/dateStore';
import { useIsPro, useSettingsStore } from '@/stores/settingsStore';

import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { FormScrollView } from '../ui/form/FormScrollView';
import { FormTextInput } from '../ui/form/FormTextInput';
import { QuerySection } from '../ui/QuerySection';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { Surface } from '../ui/Surface';
import { SwitchRow } from '../ui/SwitchRow';
import { ThemedText } from '../ui/ThemedText';
import { PdfErrorBanner } from './PdfErrorBanner';

function ProfileFields({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const name = useAutosavedText(profile.name, NAME_LIMIT, (transaction, text) =>
    updateProfile(transaction, { name: text }),
  );
  const about = useAutosavedText(profile.about, NAME_LIMIT, (transaction, text) =>
    updateProfile(transaction, { about: text }),
  );

  return (
    <Surface>
      <FormTextInput {...name.inputProps} label={t('pdf.name')} autoCapitalize="words" />
      <FormTextInput {...about.inputProps} label={t('pdf.about')} />
      <ThemedText variant="secondary" color="textMuted">
        {t('pdf.profileHint')}
      </ThemedText>
    </Surface>
  );
}

/** Its parameters are the Report's range and the context or factor that it compares days by. */
export function PdfOptionsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ dayCount?: string; tag?: string }>();
  const dayCount = getAllowedDayCount(Number(params.dayCount), useIsPro());
  const range = formatDateRange(t, useLocale(), getRangeEndingOn(useToday(), dayCount));
  const isLargeText = useIsLargeText();
  const saveSettings = useSaveSettings();
  const includesFeelings = useSettingsStore((settings) => settings.pdfIncludesFeelings);
  const [footerHeight, setFooterHeight] = useState(0);
  const pdf = usePdfSharing(dayCount, params.tag);
  // The fields hold their own text, so the profile is read only once.
  const profileResult = useDatabaseQuery(
    { key: ['profile'], read: getProfile },
    {
      gcTime: 0,
      meta: { isSnapshot: true },
    },
  );

  const actions = (
    <>
      <PdfErrorBanner pdf={pdf} />
      <Columns>
        <Button
          variant="outlined"
          label={t('pdf.preview')}
          isBusy={pdf.runningAction === 'previewPdf'}
          onPress={() => pdf.createPdf('previewPdf')}
          style={styles.button}
        />
        <Button
          label={t('pdf.create')}
          isBusy={pdf.runningAction === 'sharePdf'}
          onPress={() => pdf.createPdf('sharePdf')}
        />
      </Columns>
    </>
  );

  return (
    // With large text, two pinned buttons and the keyboard would leave no room for the fields.
    <Screen
      header={<ScreenHeader title={t('pdf.optionsTitle')} />}
      footer={!isLargeText && actions}
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <FormScrollView isLocked={false} footerHeight={isLargeText ? 0 : footerHeight}>
        <QuerySection title={t('report.parts.profile')} result={profileResult} hasSpinner>
          {(profile) => <ProfileFields profile={profile} />}
        </QuerySection>
        <Surface isList>
          <SwitchRow
            title={t('pdf.includeFeelings')}
            subtitle={t('pdf.includeFeelingsHint')}
            value={includesFeelings}
            onChange={(pdfIncludesFeelings) => saveSettings({ pdfIncludesFeelings })}
          />
        </Surface>
        <Surface title={t('pdf.contentsTitle')} subtitle={t('pdf.contents', { range })} />
        {isLargeText && actions}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

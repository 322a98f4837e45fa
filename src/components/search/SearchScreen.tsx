import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { countCharacters, NAME_LIMIT } from '@/lib/forms/text';
import { spacing } from '@/theme/metrics';

import { ErrorText } from '../ui/ErrorText';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { TextInputField } from '../ui/TextInputField';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const isTooLong = countCharacters(input) > NAME_LIMIT;

  return (
    <Screen header={<ScreenHeader title={t('search.title')} />}>
      <View style={styles.field}>
        <TextInputField
          autoFocus
          isLabelHidden
          label={t('search.inputLabel')}
          placeholder={t('search.inputLabel')}
          autoCapitalize="none"
          returnKeyType="search"
          clearButtonMode="while-editing"
          hasError={isTooLong}
          onChangeText={setInput}
        />
        {isTooLong && <ErrorText message={t('search.tooLong', { limit: NAME_LIMIT })} />}
      </View>
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.results}>
        <SearchResults input={isTooLong ? '' : input} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  results: { flex: 1 },
});

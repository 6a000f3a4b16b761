import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { RADII, SPACING } from '@/constants/theme';
import { parseShortCode, type ShortCodeFormat } from '@/core/competition/shortCode';

interface ShortCodeFormProps {
  label: string;
  submitLabel: string;
  format: ShortCodeFormat;
  isPending?: boolean;
  /** The refusal of the submitted code. It shows until the text changes. */
  errorMessage?: string;
  onSubmit(code: string, clearText: () => void): void;
}

export function ShortCodeForm({
  label,
  submitLabel,
  format,
  isPending,
  errorMessage,
  onSubmit,
}: ShortCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [{ text, isSubmitted }, setInput] = useState({ text: '', isSubmitted: false });
  const code = parseShortCode(text, format);
  const error = code === null ? t('compete.malformedCode', { length: format.length }) : errorMessage;
  const changeText = (nextText: string): void => setInput({ text: nextText, isSubmitted: false });

  function submitCode(): void {
    setInput({ text, isSubmitted: true });
    if (code !== null && !isPending) onSubmit(code, () => changeText(''));
  }

  return (
    <TextField
      label={label}
      placeholder={t('compete.codePlaceholder')}
      value={text}
      error={isSubmitted ? error : undefined}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      onChangeText={changeText}
      onSubmitEditing={submitCode}
      trailing={
        <Button
          label={submitLabel}
          size="small"
          isLoading={isPending}
          onPress={submitCode}
          style={styles.submit}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ submit: { borderRadius: RADII.small, marginRight: SPACING.xs } });

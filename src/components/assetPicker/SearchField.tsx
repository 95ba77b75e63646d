import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../providers/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextInput } from '../forms/TextInput';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-12 flex-row items-center gap-2 rounded-field bg-surfaceMuted pl-3`}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        aria-label={t('common.picker.search')}
        placeholder={t('common.picker.search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.3}
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="textSecondary"
          label={t('common.picker.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

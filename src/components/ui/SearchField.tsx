import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'round' | 'left' | 'right'> {
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...input }: SearchFieldProps) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon={X}
      variant="plain"
      label={t('common.clearSearch')}
      onPress={() => input.onChangeText('')}
    />
  );
  return (
    <View style={style}>
      <Input
        round
        role="searchbox"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        placeholder={input.label}
        left={<Icon icon={Search} />}
        right={input.value !== '' && clear}
        {...input}
      />
    </View>
  );
}

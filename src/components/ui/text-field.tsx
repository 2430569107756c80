import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View, type TextInputProps } from 'react-native';

import { formatNumber } from '@/lib/format';

import { IconButton } from './button';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';

const COUNTER_THRESHOLD_RATIO = 0.8;
const MAX_SEARCH_LENGTH = 100;

export function Input({ hasError, className = '', ...props }: TextInputProps & { hasError?: boolean }) {
  return (
    <TextInput
      maxFontSizeMultiplier={1.5}
      className={`min-h-11 min-w-0 rounded-lg border bg-background px-3 py-2 font-regular text-[16px] text-strong placeholder:text-muted ${hasError ? 'border-danger' : 'border-outline'} ${className}`}
      {...props}
    />
  );
}

/** Appears near `limit`. Inputs accept longer text, so that a paste is never cut off silently. */
export function LengthCounter({ text, limit }: { text: string; limit: number }) {
  if (text.length < limit * COUNTER_THRESHOLD_RATIO) return null;
  return (
    <Text variant="caption" tone={text.length > limit ? 'danger' : 'muted'}>
      {formatNumber(text.length)} / {formatNumber(limit)}
    </Text>
  );
}

type TextFieldProps = TextInputProps &
  Pick<FieldProps, 'label' | 'hint' | 'error'> & { value: string; limit?: number };

export function TextField({ label, hint, error, limit, ...props }: TextFieldProps) {
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      accessory={limit !== undefined && <LengthCounter text={props.value} limit={limit} />}
    >
      <Input
        aria-label={label}
        hasError={Boolean(error)}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
      />
    </Field>
  );
}

interface SearchFieldProps {
  label: string;
  /** Replaces a `label` that is too long to show in large text. */
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, placeholder = label, ...props }: SearchFieldProps) {
  return (
    <View className="justify-center">
      <Input
        aria-label={label}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        className={props.value === '' ? 'pl-10' : 'pl-10 pr-11'}
        {...props}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon as={Search} color="muted" size={18} />
      </View>
      {props.value !== '' && (
        <View className="absolute right-0">
          <IconButton icon={X} label="Clear search" color="muted" onPress={() => props.onChangeText('')} />
        </View>
      )}
    </View>
  );
}

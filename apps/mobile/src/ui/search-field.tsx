import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ trailing, ...props }: SearchFieldProps): ReactNode {
  return (
    <TextField
      hideLabel
      icon={Search}
      placeholder={props.label}
      enterKeyHint="search"
      blurOnSubmit
      {...props}
      trailing={
        props.value === '' ? (
          trailing
        ) : (
          <IconButton
            icon={X}
            label="Clear text"
            color="secondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

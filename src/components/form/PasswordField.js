import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../IconButton';
import TextField from './TextField';

const PasswordField = fieldProps => {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="textMuted"
          label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
};

export default PasswordField;

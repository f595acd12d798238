import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { getErrorMessage } from '../../../api/errorMessages';
import type { Permissions } from '../../../api/generated';
import { FieldError } from '../../components/FieldError';
import { RaisedButton } from '../../components/RaisedButton';
import { CheckboxRow } from '../../components/rows/CheckboxRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FormError } from '../../forms/FormError';
import { listGranted, PERMISSIONS } from './permissionLabels';

interface Props {
  title: string;
  subtitle: string;
  initialPermissions: Permissions;
  submitLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (permissions: Permissions) => Promise<void>;
  onClose: () => void;
  /** Shown under the submit button. */
  children?: ReactNode;
}

/** The share options: a draft of the three permissions. */
export function PermissionsSheet({ initialPermissions, onSubmit, onClose, ...props }: Props) {
  const [permissions, setPermissions] = useState(initialPermissions);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isValid = listGranted(permissions).length > 0;

  async function submitPermissions() {
    setErrorMessage(undefined);
    try {
      await onSubmit(permissions);
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Sheet
      title={props.title}
      subtitle={props.subtitle}
      hasUnsavedChanges={!shallow(permissions, initialPermissions)}
      onClose={onClose}
    >
      <View>
        {PERMISSIONS.map(({ name, ...row }) => (
          <CheckboxRow
            key={name}
            {...row}
            value={permissions[name]}
            onChange={(isGranted) => setPermissions({ ...permissions, [name]: isGranted })}
          />
        ))}
      </View>
      <FieldError message={isValid ? undefined : 'Choose at least one'} />
      <Text variant="caption" color="textMuted">
        Only you can edit scripts, run tests, share or delete.
      </Text>
      <FormError message={errorMessage} />
      <RaisedButton label={props.submitLabel} disabled={!isValid} onPress={submitPermissions} />
      {props.children}
    </Sheet>
  );
}

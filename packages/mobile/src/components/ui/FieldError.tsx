import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme/metrics';
import { Notice } from './Notice';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Notice
      role="alert"
      aria-live="polite"
      tone="tight"
      icon={CircleAlert}
      text={`<b>${message}</b>`}
      style={styles.error}
    />
  );
}

const styles = StyleSheet.create({
  error: { borderRadius: radii.input },
});

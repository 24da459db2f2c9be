import { KeyboardAvoidingView, Modal } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { PageHeader } from '../../navigation/PageHeader';

/** A full-screen picker above a form, which stays mounted beneath it. */
export function PickerModal({ title, onClose, children }) {
  const styles = useStyles();
  return (
    <Modal statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.picker}>
        <PageHeader title={title} onBack={onClose} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((theme) => ({ picker: { flex: 1, backgroundColor: theme.colours.surface } }));

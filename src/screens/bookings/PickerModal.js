import { KeyboardAvoidingView, View } from 'react-native';
import { Modal } from '../../components/ui/Modal';
import { useSideInsetStyle } from '../../hooks/useSideInsetStyle';
import { createStyles } from '../../hooks/useTheme';
import { PageHeader } from '../../navigation/PageHeader';

/** A full-screen picker above a form, which stays mounted beneath it. */
export function PickerModal({ title, onClose, children }) {
  const styles = useStyles();
  return (
    <Modal aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.picker}>
        <PageHeader title={title} onBack={onClose} />
        <View style={[styles.picker, useSideInsetStyle()]}>{children}</View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((theme) => ({ picker: { flex: 1, backgroundColor: theme.colours.surface } }));

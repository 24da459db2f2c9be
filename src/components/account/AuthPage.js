import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { Card } from '../ui/Card';
import { Illustration } from '../ui/Illustration';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';

/** The layout of the sign-in, sign-up and password reset pages. `children` are the form; `links` go beneath it. */
export function AuthPage({ icon, heading, message, links, children }) {
  return (
    <Page>
      <View style={styles.introduction}>
        <Illustration icon={icon} width={160} />
        <Text variant="tabTitle" role="heading" aria-level={2} isCentred>
          {heading}
        </Text>
        <Text tone="secondary" isCentred>
          {message}
        </Text>
      </View>
      {children && <Card style={styles.form}>{children}</Card>}
      {links}
    </Page>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  form: { gap: spacing.lg },
});

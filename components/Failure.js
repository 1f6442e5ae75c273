// The screen for something that went wrong, and the boundary that shows it for a rendering error.
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { themedStyles } from '@/context/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function Failure({ title, hint, onRetry }) {
  const styles = useStyles();
  const { t } = useText();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={[styles.body, layout.column]}>
      <EmptyState icon="warning-outline" title={t(title)} hint={t(hint)}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

export class FailureBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    const retry = () => this.setState({ failed: false });
    return <Failure title="failure.screenTitle" hint="failure.screen" onRetry={retry} />;
  }
}

const useStyles = themedStyles((colors) => ({
  screen: { backgroundColor: colors.ground },
  body: { flexGrow: 1 },
}));

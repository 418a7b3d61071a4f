import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Gradient } from '../../../components/Gradient';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { ListGroup } from '../../../components/ListGroup';
import { Logo } from '../../../components/Logo';
import { useTheme } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';
import { APP_VERSION } from '../appVersion';
import { NoticeRow } from '../components/NoticeRow';

export function AboutScreen({ navigation }) {
  const { colors } = useTheme();
  return (
    <Screen>
      <ScreenHeader title="About" onBack={navigation.goBack} />
      <ScreenScrollView tabIndex={0}>
        <Card contentStyle={styles.hero}>
          <Gradient from={colors.accent} fromOpacity={0.16} toOpacity={0} direction="vertical" />
          <Logo size={72} />
          <AppText variant="headline">Lapcrown</AppText>
          <AppText color="textMuted" isCentered>
            Run an esports event from one phone.
          </AppText>
          <Chip label={`Version ${APP_VERSION}`} />
        </Card>
        <ListGroup label="Privacy promise">
          <NoticeRow
            icon="shield-check-outline"
            tone="success"
            title="Nothing is collected"
            text="No account, no ads, no analytics. No data is shared with third parties."
          />
          <NoticeRow
            icon="airplane"
            tone="success"
            title="Works fully offline"
            text="Your events, participants and times are stored on this phone."
          />
          <NoticeRow
            icon="share-variant-outline"
            tone="success"
            title="You choose what leaves"
            text="An invite, report or backup goes out only when you share it."
          />
        </ListGroup>
        <ListGroup label="Licences">
          <NoticeRow
            icon="format-font"
            title="Outfit"
            text="Copyright 2021 The Outfit Project Authors. Licensed under the SIL Open Font License, Version 1.1."
          />
          <NoticeRow
            icon="shape-outline"
            title="Material Design Icons"
            text="By Pictogrammers. Licensed under the Apache License, Version 2.0."
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
});

import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { Fragment, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Logo } from '../../components/controls/Logo';
import { Screen } from '../../components/controls/Screen';
import { SectionHeader } from '../../components/controls/SectionHeader';
import { Text } from '../../components/controls/Text';
import { createUseStyles, useIsTablet } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';
import { CATEGORIES } from '../../utils/calculators/categories';
import { atticBlownIn } from '../../utils/calculators/envelope/atticBlownIn';
import { getCategoryCalculators } from '../../utils/calculators/registry';
import type { ScreenProps } from '../navigation/routes';
import { useOpenNewProject } from '../projects/useAddProject';
import { AdSlot } from '../purchases/AdSlot';
import { CalculatorList } from './CalculatorList';
import { CurrentJobCard } from './CurrentJobCard';
import { CategoryTiles, ReferenceTiles } from './HomeTiles';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const openNewProject = useOpenNewProject();
  const job = (
    <>
      <CurrentJobCard onStartProject={openNewProject} />
      <ButtonRow>
        <Button variant="primary" icon={Plus} label="New project" onPress={openNewProject} />
        <ButtonRow>
          <Button label="Projects" onPress={() => navigation.navigate('Projects')} />
          <Button label="Price book" onPress={() => navigation.navigate('PriceBook')} />
        </ButtonRow>
      </ButtonRow>
      <CalculatorList calculators={[atticBlownIn]} />
    </>
  );
  const reference = (
    <>
      <SectionHeader title="Reference" />
      <ReferenceTiles />
    </>
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.header, { marginLeft: insets.left, marginRight: insets.right }]}>
        <Logo size={32} />
        <Text variant="display" role="heading" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.title}>
          Depthmark
        </Text>
        <IconButton icon={Search} label="Search calculators" onPress={() => navigation.navigate('Search')} />
        <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
      </View>
      <Screen isWide={isTablet}>
        {isTablet ? (
          <>
            <View style={styles.columns}>
              <View style={styles.column}>{job}</View>
              <CategoryTiles style={styles.tileColumn} />
            </View>
            {reference}
            <AdSlot />
            <CalculatorColumns />
          </>
        ) : (
          <>
            {job}
            <CategoryTiles />
            {reference}
            <AdSlot />
          </>
        )}
      </Screen>
    </View>
  );
}

/** Every calculator, with the categories alternating between two columns. */
const CalculatorColumns = memo(function CalculatorColumns(): ReactNode {
  const styles = useStyles();
  return (
    <View testID="all-calculators" style={styles.columns}>
      {[0, 1].map(columnIndex => (
        <View key={columnIndex} style={styles.column}>
          {CATEGORIES.filter((_, index) => index % 2 === columnIndex).map(({ key, title }) => (
            <Fragment key={key}>
              <SectionHeader title={title} />
              <CalculatorList calculators={getCategoryCalculators(key)} />
            </Fragment>
          ))}
        </View>
      ))}
    </View>
  );
});

const useStyles = createUseStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1, marginLeft: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  tileColumn: { flex: 1, alignContent: 'stretch' },
  column: { flex: 1, gap: SPACING.md },
}));

import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/controls/EmptyState';
import { IconTile } from '../../components/controls/Icon';
import { Screen } from '../../components/controls/Screen';

/** The screen for a link to something that does not exist. `subject` is a capitalized noun: "Project". */
export function NotFound({ subject }: { subject: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        illustration={<IconTile glyph={SearchX} color="secondaryText" size={72} />}
        title={`${subject} not found`}
        message="It may have been deleted, or the link may be out of date."
      >
        <Button
          variant="primary"
          label="Back to Home"
          onPress={() => navigation.reset({ routes: [{ name: 'Home' }] })}
        />
      </EmptyState>
    </Screen>
  );
}

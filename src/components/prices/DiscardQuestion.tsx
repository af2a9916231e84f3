import type { ReactNode } from 'react';
import { Button } from '../controls/Button';
import { Text } from '../controls/Text';

/** Replaces a sheet's form when the sheet is dismissed with typed text: iOS cannot present a second modal over it. */
export function DiscardQuestion({ onDiscard, onKeep }: { onDiscard(): void; onKeep(): void }): ReactNode {
  return (
    <>
      <Text color="secondaryText">What you typed has not been saved.</Text>
      <Button label="Discard" variant="danger" onPress={onDiscard} />
      <Button label="Keep editing" onPress={onKeep} />
    </>
  );
}

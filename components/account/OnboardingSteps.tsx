import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Chip from '@/components/ui/Chip';
import Label from '@/components/ui/Label';
import Page from '@/components/ui/Page';
import QueryView from '@/components/ui/QueryView';
import { SPACE } from '@/constants/metrics';
import { useGenres } from '@/hooks/use-catalogue';
import { useFinishOnboarding } from '@/hooks/use-onboarding';
import { MINIMUM_GENRES } from '@/types/accounts';
import ThemeChooser from './ThemeChooser';

export default function OnboardingSteps(): ReactNode {
  const genres = useGenres();
  const finish = useFinishOnboarding();
  const [picked, setPicked] = useState<string[]>([]);
  const [step, setStep] = useState<'genres' | 'theme'>('genres');
  const missing = MINIMUM_GENRES - picked.length;
  const toggle = (genre: string): void =>
    setPicked((before) =>
      before.includes(genre) ? before.filter((other) => other !== genre) : [...before, genre],
    );

  if (step === 'theme') {
    return (
      <Page title="Choose a theme" place="first" layout="form" worksOffline>
        <Label tone="muted">Step 2 of 2. You can change this later in Settings.</Label>
        <ThemeChooser />
        <Button label="Start watching" busy={finish.isPending} onPress={() => finish.mutate(picked)} />
        <Button kind="plain" label="Back to genres" onPress={() => setStep('genres')} />
      </Page>
    );
  }
  return (
    <Page title="What do you like?" place="first" layout="form" worksOffline>
      <Label tone="muted">
        Step 1 of 2. Pick at least {MINIMUM_GENRES} genres to start your recommendations.
      </Label>
      <QueryView query={genres}>
        {(names) => (
          <View style={styles.genres}>
            {names.map((genre) => (
              <Chip
                key={genre}
                label={genre}
                checked={picked.includes(genre)}
                onPress={() => toggle(genre)}
              />
            ))}
          </View>
        )}
      </QueryView>
      <Button
        label={missing > 0 ? `Pick ${missing} more` : 'Continue'}
        disabled={missing > 0}
        onPress={() => setStep('theme')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  genres: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});

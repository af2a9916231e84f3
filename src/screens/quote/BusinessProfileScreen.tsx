import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { Banner } from '../../components/controls/Banner';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Card } from '../../components/controls/Card';
import { EmptyState } from '../../components/controls/EmptyState';
import { Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { useShowToast } from '../../components/controls/Toast';
import { TextInputField } from '../../components/fields/TextInputField';
import { LetterheadView } from '../../components/results/LetterheadView';
import { useServices } from '../../context/services/ServicesContext';
import { updateBusinessProfile } from '../../context/store/businessProfileSlice';
import { useAppDispatch, useAppSelector } from '../../context/store/hooks';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import type { BusinessProfile } from '../../utils/records/businessProfile';
import { useRequirePro } from '../purchases/UpgradePrompt';
import { useAutosave } from './useAutosave';

type DetailKey = 'name' | 'phone' | 'email' | 'address' | 'licenseNumber';

const DETAIL_FIELDS: { key: DetailKey; label: string; inputProps: TextInputProps }[] = [
  { key: 'name', label: 'Business name', inputProps: { autoCapitalize: 'words', textContentType: 'organizationName' } },
  { key: 'address', label: 'Address', inputProps: { autoCapitalize: 'words', autoComplete: 'street-address' } },
  { key: 'phone', label: 'Phone', inputProps: { keyboardType: 'phone-pad', autoComplete: 'tel' } },
  {
    key: 'email',
    label: 'Email',
    inputProps: { keyboardType: 'email-address', autoCapitalize: 'none', autoComplete: 'email' },
  },
  { key: 'licenseNumber', label: 'License number', inputProps: { autoCapitalize: 'characters' } },
];

export function BusinessProfileScreen(): ReactNode {
  const requirePro = useRequirePro();
  const isPro = useAppSelector(state => state.entitlement.pro);
  const profile = useAppSelector(state => state.businessProfile);
  if (isPro) {
    return <ProfileEditor profile={profile} />;
  }
  return (
    <Screen>
      <EmptyState
        illustration={<LetterheadView profile={profile} />}
        title="Put your name on it"
        message="Pro adds your logo, contact details and license number to every quote, record and report."
      >
        {/* A purchase replaces this state with the editor, so nothing is left to do after it. */}
        <Button variant="primary" label="Unlock with Pro" onPress={() => requirePro('branding', () => undefined)} />
      </EmptyState>
    </Screen>
  );
}

function ProfileEditor({ profile }: { profile: BusinessProfile }): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { imagePicker } = useServices();
  const [edits, setEdits] = useState<Partial<Record<DetailKey, string>>>({});
  const [rejectedKey, setRejectedKey] = useState<DetailKey>();
  const [pickStatus, setPickStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  useAutosave(edits, () => dispatch(updateBusinessProfile(edits)));
  const editedProfile = { ...profile, ...edits };

  function changeDetail(key: DetailKey, text: string): void {
    const isTooLong = text.length > MAX_NAME_LENGTH;
    setRejectedKey(isTooLong ? key : undefined);
    if (!isTooLong) {
      setEdits(current => ({ ...current, [key]: text }));
    }
  }

  async function pickLogo(): Promise<void> {
    setPickStatus('busy');
    try {
      const logoDataUri = await imagePicker.pickLogo();
      if (logoDataUri !== null) {
        dispatch(updateBusinessProfile({ logoDataUri }));
      }
      setPickStatus('idle');
    } catch {
      setPickStatus('failed');
    }
  }

  function removeLogo(): void {
    const { logoDataUri } = profile;
    dispatch(updateBusinessProfile({ logoDataUri: null }));
    showToast({
      message: 'Logo removed',
      action: { label: 'Undo', onPress: () => dispatch(updateBusinessProfile({ logoDataUri })) },
    });
  }

  return (
    <Screen>
      <LetterheadView profile={editedProfile} />
      <ButtonRow>
        <Button
          variant={profile.logoDataUri === null ? 'primary' : 'secondary'}
          icon={ImagePlus}
          label={profile.logoDataUri === null ? 'Add logo' : 'Change logo'}
          isBusy={pickStatus === 'busy'}
          onPress={pickLogo}
        />
        {profile.logoDataUri !== null && <Button label="Remove logo" onPress={removeLogo} />}
      </ButtonRow>
      {pickStatus === 'failed' && (
        <View role="alert">
          <Banner tone="danger" title="That picture could not be used" body="Choose a PNG or JPEG from your photos." />
        </View>
      )}
      <Card>
        {DETAIL_FIELDS.map(({ key, label, inputProps }) => (
          <TextInputField
            key={key}
            label={label}
            value={editedProfile[key]}
            error={key === rejectedKey ? `Use ${MAX_NAME_LENGTH} characters or fewer` : undefined}
            autoCorrect={false}
            onChangeText={text => changeDetail(key, text)}
            {...inputProps}
          />
        ))}
      </Card>
      <Text variant="caption">Saved as you type. It heads every quote, installation record and audit report.</Text>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { Notice } from '@/components/ui';
import { defineLocal, useDevice, usePreference } from '@/data';
import { attempt } from '@/features/errors';

/** The code of a join link that was opened while nobody was signed in. */
const invitation = defineLocal<string>('invitation');

/** Where such a link leads: it keeps the code, and goes on to signing in. */
export function InvitationScreen({ route }: ScreenProps<'Invitation'>): ReactNode {
  const { preferences } = useDevice();
  const goBack = useGoBack();
  const code = route.params?.code;
  useEffect(() => {
    void attempt(preferences.set(invitation, 'code', code)).then(goBack);
  }, [preferences, code, goBack]);
  return null;
}

/** Most who are invited are new, and on a small phone the usual way to sign up is out of sight. */
export function InvitationNotice({ onSignUp }: { onSignUp: () => void }): ReactNode {
  const { t } = useTranslation('groups');
  const code = usePreference(invitation, 'code');
  return (
    <Notice
      icon="people"
      message={code && t('join.invited')}
      action={{ label: t('join.newHere'), onPress: onSignUp }}
    />
  );
}

/** Opens the join form once someone has signed in. Joining shows their address, so they confirm it. */
export function InvitationOpener(): ReactNode {
  const { preferences } = useDevice();
  const { navigate } = useNavigation();
  const code = usePreference(invitation, 'code');
  useEffect(() => {
    if (!code) return;
    navigate('JoinGroup', { code });
    void attempt(preferences.set(invitation, 'code', undefined));
  }, [preferences, code, navigate]);
  return null;
}

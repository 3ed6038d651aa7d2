import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useToast } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useTeam } from '@/hooks/useTeam';

export function InviteCodeCard(): ReactElement {
  const { team } = useTeam();
  const { sharing } = useServices();
  const toast = useToast();

  function shareInviteCode(): void {
    sharing
      .shareText(`Join the team “${team.name}” in Sterwood with the invite code ${team.inviteCode}`)
      .catch((error: unknown) => toast.showError('Could not share the invite code.', error));
  }

  return (
    <Card>
      <View style={styles.codeBox}>
        <View style={styles.texts}>
          <AppText variant="label">Invite code</AppText>
          <AppText
            variant="title"
            color={COLORS.primary}
            selectable
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.code}
          >
            {team.inviteCode}
          </AppText>
        </View>
        <IconButton
          icon="share-social-outline"
          label="Share invite code"
          color={COLORS.onPrimary}
          onPress={shareInviteCode}
          style={styles.shareButton}
        />
      </View>
      <AppText variant="secondary">Anyone with this code can join and see all records.</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  codeBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.highlightBorder,
    backgroundColor: COLORS.highlight,
  },
  texts: { flex: 1 },
  code: { letterSpacing: 3 },
  shareButton: { backgroundColor: COLORS.primary },
});

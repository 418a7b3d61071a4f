import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { VirtualList } from '../../../components/VirtualList';
import { findCaptainId } from '../../../domain/team';
import { GUTTER, spacing } from '../../../theme/tokens';
import { MemberPickerSheet } from './MemberPickerSheet';
import { MemberRoleSheet } from './MemberRoleSheet';
import { MemberRow } from './MemberRow';
import { MembersHeader } from './MembersHeader';
import { TeamFields } from './TeamFields';
import { TeamPreview } from './TeamPreview';

/** The scrolling part of Team Editor. `teamMembers` is the result of useTeamMembers. */
export function TeamEditorBody({ form, teamMembers, footer }) {
  const { memberRows, newParticipants, toggleMember, addNewMember, setMemberRole } = teamMembers;
  const color = useWatch({ control: form.control, name: 'color' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedMemberId, setSelectedMemberId] = useState(null);

  const findMemberRow = id => memberRows.find(row => row.participantId === id);
  const captainRow = findMemberRow(findCaptainId(memberRows));
  const selectedRow = findMemberRow(selectedMemberId);

  return (
    <>
      <VirtualList
        data={memberRows}
        keyExtractor={row => row.participantId}
        ListHeaderComponent={
          <View style={styles.header}>
            <TeamPreview control={form.control} captainName={captainRow?.participant.displayName} />
            <TeamFields control={form.control} setValue={form.setValue} />
            <MembersHeader
              hasMembers={memberRows.length > 0}
              onAddPress={() => setIsPickerOpen(true)}
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <MemberRow
            participant={item.participant}
            roleId={item.roleId}
            color={color}
            isFirst={index === 0}
            isLast={index === memberRows.length - 1}
            onRolePress={setSelectedMemberId}
            onRemovePress={toggleMember}
          />
        )}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
      {isPickerOpen && (
        <MemberPickerSheet
          memberRows={memberRows}
          newParticipants={newParticipants}
          onToggleMember={toggleMember}
          onAddNewMember={addNewMember}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {selectedRow && (
        <MemberRoleSheet
          memberRow={selectedRow}
          onRoleChange={setMemberRole}
          onClose={() => setSelectedMemberId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});

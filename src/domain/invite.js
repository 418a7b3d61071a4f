import { formatEventFormat } from './eventLabels';

/** Returns the text of an invite. It takes only the participant's name, never the contact note. */
export function formatInvite({
  event,
  startsAtText,
  categoryName,
  displayName,
  roleNames,
  teamName,
}) {
  const details = [
    `When: ${startsAtText}`,
    `Format: ${categoryName}, ${formatEventFormat(event)}`,
    `${roleNames.length === 1 ? 'Role' : 'Roles'}: ${roleNames.join(', ')}`,
    teamName && `Team: ${teamName}`,
  ];
  const paragraphs = [
    `Hi ${displayName}, you’re invited to ${event.name}!`,
    details.filter(Boolean).join('\n'),
    event.notes,
    event.visibility === 'private' && 'This event is private, so please don’t pass this on.',
    'Reply to let me know if you can make it.',
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

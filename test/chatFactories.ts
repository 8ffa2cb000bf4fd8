export const VIEWER = { userId: "user-1", name: "Dana Amir", photoUrl: null, level: 3.5 };
export const RECIPIENT = { userId: "user-2", name: "Omar Haddad", photoUrl: null, level: 4 };

export function buildConversation(overrides = {}) {
  return {
    id: "conversation-1",
    kind: "private",
    game: null,
    otherPlayers: [RECIPIENT],
    lastMessage: null,
    unreadCount: 0,
    lastReadSequence: 0,
    readByOthersSequence: 0,
    isMuted: false,
    ...overrides,
  };
}

export function buildMessage(sequence, overrides = {}) {
  return {
    id: `message-${sequence}`,
    conversationId: "conversation-1",
    sequence,
    sender: RECIPIENT,
    type: "text",
    body: `Message ${sequence}`,
    isDeleted: false,
    createdAt: "2027-01-11T09:00:00+01:00",
    media: null,
    waveform: null,
    proposal: null,
    replyTo: null,
    allowedActions: ["report"],
    ...overrides,
  };
}

export function buildMessagePage(items, overrides = {}) {
  return {
    items,
    nextCursor: null,
    conversation: buildConversation(),
    revision: items.length,
    isDelta: false,
    blockedUserIds: [],
    sendRestriction: null,
    ...overrides,
  };
}

function buildSignup(name, side, slotIndex) {
  return { userId: name, name, photoUrl: null, level: 3.5, side, slotIndex };
}

/** An open doubles game of three players that fits the viewer, as `GET /games/{gameId}` returns it. */
export function buildGameDetail(overrides = {}) {
  const emptySide = { pool: 0, multiplier: null };
  return {
    id: "game-1",
    clubId: "club-1",
    tournamentId: null,
    scheduleId: null,
    status: "open",
    startsAt: "2027-01-11T19:00:00+01:00",
    endsAt: "2027-01-11T20:30:00+01:00",
    durationMin: 90,
    court: { id: "court-2", name: "Court 2" },
    levelMin: 3,
    levelMax: 4,
    format: "doubles",
    capacity: 4,
    feeAmount: null,
    signups: [
      buildSignup("Maya", "A", 0),
      buildSignup("Omar", "A", 1),
      buildSignup("Ivan", "B", 0),
    ],
    waitlist: [],
    waitlistCount: 0,
    viewerWaitlistPosition: null,
    result: null,
    isViewerPlaying: false,
    isViewerLevelInRange: true,
    isFitForViewer: true,
    isSuggested: true,
    allowedActions: ["sign_up"],
    weather: null,
    awards: [],
    calendarUrl: "https://netcord.example.com/games/game-1/calendar.ics",
    odds: {
      availability: "open",
      totalPool: 0,
      sides: { A: emptySide, B: emptySide },
      minStake: 10,
      maxStake: 500,
      viewerCoins: 1000,
      viewerPrediction: null,
    },
    ...overrides,
  };
}

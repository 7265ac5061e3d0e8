import { hasOne, isTapped } from './draft.js';

/*
 * Which of its sentences Beat Marker says. Each takes a marking that also holds
 * its `analysis`, with whether that `isBusy` and any `problem` that it met.
 */

const AGREEMENTS = { sure: 'agrees', differs: 'differs', unheard: 'line' };

/** Whether the dancer has tapped a beat and a 1 of their own. */
export const hasOwnCount = (draft) => isTapped(draft) && hasOne(draft);

/** What Unocho hears by itself, and later how the dancer's own count compares. */
export const hearingAdvice = ({ draft, verdict, analysis }) => {
  const { proposal, isBusy } = analysis;
  if (hasOwnCount(draft))
    return isBusy ? 'following' : (AGREEMENTS[verdict] ?? 'unsure');
  if (!proposal) return isBusy ? 'listening' : 'nothing';
  if (proposal.oneStatus === 'sure') return 'one';
  return proposal.sureOf.beat ? 'beat' : 'guess';
};

/** What Check says first: why it cannot be saved, or how far to trust its 1. */
export const checkAdvice = ({ draft, verdict, blocker, analysis }) => {
  if (analysis.isBusy && verdict === 'unheard') return 'listening';
  if (blocker) return blocker;
  if (verdict !== 'unheard' || !analysis.problem) return verdict;
  return draft.savedMap ? 'unread' : 'line';
};

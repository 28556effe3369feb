import { includesLabel } from './label-uses';

/** Only what the user changed, so that a tag added on another device meanwhile is not taken off. */
export function tagChange(
  before: readonly string[],
  after: readonly string[],
): { addTags: string[]; removeTags: string[] } {
  return {
    addTags: after.filter((tag) => !includesLabel(before, tag)),
    removeTags: before.filter((tag) => !includesLabel(after, tag)),
  };
}

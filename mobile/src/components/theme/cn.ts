import { extendTailwindMerge } from 'tailwind-merge';

/** Joins class names; of two that set the same property, the later wins. */
export const cn = extendTailwindMerge({
  extend: {
    theme: {
      text: ['display', 'figure', 'title', 'body', 'caption', 'label'],
      radius: ['chip', 'tile', 'card', 'group'],
    },
  },
});

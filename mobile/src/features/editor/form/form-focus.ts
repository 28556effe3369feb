import { Keyboard, type TextInput, type View } from 'react-native';
import type { ScreenScroll } from '@/components';
import type { InputName, Place } from '@/domain/plan/field-problems';

/** Keeps in view what is above: a field's label, or the fields behind a figure. */
const HEADROOM = { input: 96, figure: 220 };

const FIGURES: readonly Place[] = ['priceCurrency', 'quantity', 'weights'];

function inputAfter(name: InputName): InputName {
  if (name === 'ticker') return 'entry';
  if (name === 'entry') return 'stop';
  if (name === 'stop') return 'rate';
  if (name === 'rate') return 'riskPct';
  if (name === 'riskPct') return 'price-0';
  const index = Number(name.split('-')[1]);
  return name.startsWith('weight') ? `price-${index + 1}` : `weight-${index}`;
}

/** Moves the caret and the scroll position about the form. */
export class FormFocus {
  private scroller: ScreenScroll | null = null;
  private content: View | null = null;
  private readonly views = new Map<Place, TextInput | View | null>();
  private readonly refs = new Map<Place, (view: TextInput | View | null) => void>();
  private awaited: InputName | null = null;

  readonly scrollerRef = (scroller: ScreenScroll | null): void => {
    this.scroller = scroller;
  };

  readonly contentRef = (content: View | null): void => {
    this.content = content;
  };

  refFor(place: Place): (view: TextInput | View | null) => void {
    const ref =
      this.refs.get(place) ??
      ((view) => {
        this.views.set(place, view);
        if (!view || place !== this.awaited) return;
        this.awaited = null;
        requestAnimationFrame(() => view.focus());
      });
    this.refs.set(place, ref);
    return ref;
  }

  /** For an input that the next render adds. */
  focusOnceShown(name: InputName): void {
    this.awaited = name;
  }

  focusAfter(name: InputName): void {
    const after = inputAfter(name);
    const next = this.views.get(after);
    if (next) next.focus();
    else if (after === 'rate') this.focusAfter(after);
    else Keyboard.dismiss();
  }

  /** Waits a frame, for the messages that were just revealed to take their room. */
  reveal(place: Place, animated: boolean): void {
    const kind = FIGURES.includes(place) ? 'figure' : 'input';
    if (kind === 'figure') Keyboard.dismiss();
    else this.views.get(place)?.focus();
    requestAnimationFrame(() => {
      if (!this.content) return;
      this.views
        .get(place)
        ?.measureLayout(this.content, (_, top) =>
          this.scroller?.scrollTo({ y: Math.max(0, top - HEADROOM[kind]), animated }),
        );
    });
  }
}

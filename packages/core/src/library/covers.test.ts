import { expect, test } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { traitsOf } from '../catalogue/traits';
import { withStillsApart } from './covers';
import { searchVideos } from './search';

const catalogue = shippedCatalogue();

test.each(['boxing', 'beginner yoga', 'dumbbell', 'pregnancy'])(
  'among the results for "%s", each card shows a move of its own that its neighbours do not',
  (query) => {
    const cards = withStillsApart(searchVideos(catalogue, query), catalogue.moveById);
    const stills = cards.map(({ coverMoveId }) => coverMoveId);
    expect(cards.length).toBeGreaterThan(10);
    cards.forEach((card, index) => {
      expect(traitsOf(card, catalogue.moveById).mainMoveIds).toContain(card.coverMoveId);
      expect(stills.slice(index + 1, index + 5)).not.toContain(card.coverMoveId);
    });
  },
);

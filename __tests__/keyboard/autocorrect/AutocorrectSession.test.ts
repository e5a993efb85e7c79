import fc from 'fast-check';
import { AutocorrectSession } from '../../../src/keyboard/autocorrect/AutocorrectSession';
import type { Dictionary } from '../../../src/keyboard/autocorrect/Dictionary';
import { loadDictionary } from '../../../src/keyboard/autocorrect/loadDictionary';
import type { Point } from '../../../src/keyboard/input/geometry';
import { createTouch, letterKeys } from './support';

let dictionary: Dictionary;
let session: AutocorrectSession;

beforeAll(async () => {
  dictionary = (await loadDictionary('en'))!;
});

beforeEach(() => {
  session = new AutocorrectSession(dictionary, new Set());
});

function getSuggestions(textBeforeCursor: string, touches: Point[] = []) {
  return session.getSuggestions({ textBeforeCursor, touches, letterKeys });
}

function getCorrection(text: string, touches?: Point[]) {
  return getSuggestions(text, touches)?.correction ?? null;
}

/** Returns the words of `message` that a space after them would change. */
function findCorrectedWords(message: string) {
  return [...message.matchAll(/[\p{L}']+/gu)]
    .filter(match =>
      getCorrection(message.slice(0, match.index + match[0].length)),
    )
    .map(match => match[0]);
}

describe('suggestions', () => {
  it('offers two completions of an unfinished word, most frequent first', () => {
    expect(getSuggestions('We appreci')).toEqual({
      typedWord: 'appreci',
      candidates: ['appreciate', 'appreciated'],
      correction: null,
    });
  });

  it('completes a word whose start has a typo', () => {
    expect(getSuggestions('your subscro')?.candidates).toContain(
      'subscription',
    );
  });

  it('puts the correction first', () => {
    expect(getSuggestions('It ships tomorrpw')).toMatchObject({
      candidates: ['tomorrow', 'tomorrows'],
      correction: 'tomorrow',
    });
  });

  it('offers "I" for "i" without applying it', () => {
    const suggestions = getSuggestions('can i');
    expect(suggestions?.candidates[0]).toBe('I');
    expect(suggestions?.correction).toBeNull();
  });

  it.each(['unfortunately', 'zendesk', "order's", 'qqqq'])(
    'offers two candidates for "%s", which resembles few words',
    word => {
      expect(getSuggestions(word)?.candidates).toHaveLength(2);
    },
  );

  it('does not offer the typed word in another case', () => {
    expect(getSuggestions('your iPhone')?.candidates).not.toContain('iphone');
  });

  it.each(['', 'Thanks ', 'Thanks.', 'a'.repeat(200)])(
    'has none when no word ends at the cursor: case %#',
    text => {
      expect(getSuggestions(text)).toBeNull();
    },
  );

  it('returns two distinct candidates and a typed word that ends the text, for any text', () => {
    const text = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.string({ unit: fc.constantFrom(..."abeihnostTIİß'’ .") }),
    );
    fc.assert(
      fc.property(text, textBeforeCursor => {
        const suggestions = getSuggestions(textBeforeCursor);
        fc.pre(suggestions !== null);
        const words = [suggestions.typedWord, ...suggestions.candidates];
        expect(textBeforeCursor.endsWith(suggestions.typedWord)).toBe(true);
        expect(new Set(words).size).toBe(3);
      }),
      { numRuns: 300 },
    );
  });
});

describe('corrections', () => {
  it.each([
    ['a neighboring key', 'your ordet', 'order'],
    ['a missing letter', 'a refnd', 'refund'],
    ['a missing double letter', 'your adress', 'address'],
    ['an extra letter', 'yes pleasse', 'please'],
    ['swapped letters', 'we woudl', 'would'],
    ['a misspelling', 'we can definately', 'definitely'],
    ['a missing apostrophe', 'we dont', "don't"],
    ['a contraction that is also a rare word', 'we cant', "can't"],
    ['a contraction of "I" in mid-sentence', 'and Im', "I'm"],
    ['a contraction that looks like a foreign word', 'Dont', "Don't"],
    ['the stem of a possessive', "the custoner's", "customer's"],
    ['a word after an opening bracket', 'it is (hopefuly', 'hopefully'],
  ])('fixes %s', (_, text, expected) => {
    expect(getCorrection(text)).toBe(expected);
  });

  it.each([
    ['Thsnks', 'Thanks'],
    ['It is sent. Thsnks', 'Thanks'],
    ['Hello\nThsnks', 'Thanks'],
    ['Yuo', 'You'],
    ['Helo', 'Hello'],
  ])('keeps the capital at the start of a sentence: %j', (text, expected) => {
    expect(getCorrection(text)).toBe(expected);
  });

  it('keeps a typographic apostrophe', () => {
    expect(getCorrection('we don’r')).toBe('don’t');
  });

  it.each([
    [-0.45, 'full'],
    [0.45, 'hull'],
  ])(
    'ranks by the touch position: %d key widths from "g" gives "%s"',
    (offset, expected) => {
      const touches = [...'gull'].map(letter =>
        createTouch(letter, letter === 'g' ? offset : 0),
      );
      expect(getSuggestions('the gull', touches)?.candidates[0]).toBe(expected);
    },
  );

  it('replaces a real word when the touch was at the edge of its key', () => {
    const touches = [
      createTouch('c'),
      createTouch('a'),
      createTouch('m', -0.45),
    ];
    expect(getCorrection('we cam', touches)).toBe('can');
  });

  it.each([
    'cam',
    'tow',
    'thee',
    'moist',
    'its',
    'well',
    'ok',
    'color',
    'colour',
  ])(
    'keeps the real word "%s" when its keys were hit at their centers',
    word => {
      const touches = [...word].map(letter => createTouch(letter));
      expect(getCorrection(`and the ${word}`, touches)).toBeNull();
    },
  );

  it('keeps a word when two corrections are about as likely', () => {
    const suggestions = getSuggestions('the lst');
    expect(suggestions?.candidates).toHaveLength(2);
    expect(suggestions?.correction).toBeNull();
  });
});

describe('text that is never corrected', () => {
  it.each([
    ['an ordinal', 'on the 2nd'],
    ['an order code', 'your order 48teh'],
    ['a code with a hyphen', 'your order AB-teh'],
    ['an email address', 'write to jo@exmaple'],
    ['a URL', 'see https://example.com/ordet'],
    ['a domain', 'see www.exmaple'],
    ['a handle', 'ask @teh'],
    ['a template shortcut', '/refnd'],
    ['a placeholder', 'Hi {{naem'],
    ['an acronym', 'TEH'],
    ['a word with an inner capital', 'the ordeT'],
    ['a name in mid-sentence', 'Hello Thsnks'],
    ['a name after a title', 'Hello Mr. Thsnks'],
    ['a name in a signature', 'Regards,\nThsnks'],
    ['a word with an accent', 'the hôtel'],
    ['a word before a closing quote', "we said 'it'"],
    ['an unfamiliar term', 'open zendesk'],
  ])('keeps %s', (_, text) => {
    expect(getCorrection(text)).toBeNull();
  });

  it.each(['Theo', 'Marek', 'Sanya', 'Anders', 'Orla'])(
    'keeps the name %s at the start of a sentence',
    name => {
      const touches = [...name.toLowerCase()].map(letter =>
        createTouch(letter),
      );
      expect(getCorrection(name, touches)).toBeNull();
    },
  );

  it('keeps a reverted word, in any case, for the rest of the field', () => {
    session.keepWord('Teh');
    expect(getCorrection('and teh')).toBeNull();
  });

  it('corrects a reverted word again in the next field', () => {
    session.keepWord('teh');
    session = new AutocorrectSession(dictionary, new Set());
    expect(getCorrection('and teh')).toBe('the');
  });
});

describe('template words', () => {
  it.each(['your shippr', "the shippr's"])('counts as known: %s', text => {
    expect(getCorrection(text)).not.toBeNull();
    session = new AutocorrectSession(dictionary, new Set(['shippr']));
    expect(getCorrection(text)).toBeNull();
  });

  it('still corrects a near miss that gives an everyday word of a template', () => {
    session = new AutocorrectSession(dictionary, new Set(['tour']));
    const touches = [...'tour'].map(letter =>
      createTouch(letter, letter === 't' ? 0.49 : 0),
    );
    expect(getCorrection('it is tour', touches)).toBe('your');
  });
});

describe('offensive words', () => {
  it('never suggests one, even for all but its last letter', () => {
    const candidates = [...dictionary.offensiveWords].flatMap(
      word => getSuggestions(word.slice(0, -1))?.candidates ?? [],
    );
    expect(dictionary.offensiveWords).toContain('fuck');
    expect(
      candidates.filter(word => dictionary.offensiveWords.has(word)),
    ).toEqual([]);
  });

  it('leaves one that was typed as it is', () => {
    expect(getCorrection('oh shit')).toBeNull();
  });
});

describe('other languages', () => {
  it.each([
    'Bonjour, votre colis partira demain et vous recevrez un lien de suivi.',
    'Je suis désolé, le train quitte la gare dans une heure.',
    'Merci pour votre patience, nous avons bien reçu les documents.',
    'Ich habe die Sendung gefunden und sie kommt morgen an.',
    'Danke, das tut mir leid, wir melden uns bald wieder.',
    'Thanks for waiting. Ich schaue kurz nach und melde mich dann.',
    'Hola, su pedido llega el martes por la tarde.',
  ])('changes no word of "%s"', message => {
    expect(findCorrectedWords(message)).toEqual([]);
  });

  it('resumes when the text returns to English', () => {
    expect(
      getCorrection('Merci pour votre message. We will check your ordet'),
    ).toBe('order');
  });

  it('does not take a name for another language', () => {
    expect(getCorrection('Hi Oluwaseun, yoir')).toBe('your');
  });
});

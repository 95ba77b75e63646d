import { inflectRussianNouns, inflectWords } from '../../currencyWords/words';
import type { Vocabulary } from './vocabulary';

const SOFT_ENDINGS = 'ь и ью';
const ADJECTIVE_ENDINGS = 'ая ой ую ые ых ым ыми';
const ESTIMATE_START = '^(?:ну |где.то |примерно )*';
const DIGIT_WORD = '(?:дв[ае]|три|четыре|пять|шесть|семь|восемь|девять)(?![а-я])';
const SLANG_MILLIONS = inflectRussianNouns('лимон');

export const RUSSIAN: Vocabulary = {
  numbers: {
    0: 'ноль нуль ноля нуля',
    1: 'один одна одно одну одного одной одному одним одном',
    1.5: 'полтора полторы полутора',
    2: 'два две двух двум двумя пара пару',
    3: 'три трёх трём тремя',
    4: 'четыре четырёх четырём четырьмя',
    5: inflectWords('пят', SOFT_ENDINGS),
    6: inflectWords('шест', SOFT_ENDINGS),
    7: inflectWords('сем', SOFT_ENDINGS),
    8: 'восемь восьми восемью восьмью',
    9: inflectWords('девят', SOFT_ENDINGS),
    10: inflectWords('десят', SOFT_ENDINGS),
    11: inflectWords('одиннадцат', SOFT_ENDINGS),
    12: inflectWords('двенадцат', SOFT_ENDINGS),
    13: inflectWords('тринадцат', SOFT_ENDINGS),
    14: inflectWords('четырнадцат', SOFT_ENDINGS),
    15: inflectWords('пятнадцат', SOFT_ENDINGS),
    16: inflectWords('шестнадцат', SOFT_ENDINGS),
    17: inflectWords('семнадцат', SOFT_ENDINGS),
    18: inflectWords('восемнадцат', SOFT_ENDINGS),
    19: inflectWords('девятнадцат', SOFT_ENDINGS),
    20: inflectWords('двадцат', SOFT_ENDINGS),
    30: inflectWords('тридцат', SOFT_ENDINGS),
    40: 'сорок сорока',
    50: 'пятьдесят пятидесяти пятьюдесятью полтинник полтос полсотни',
    60: 'шестьдесят шестидесяти шестьюдесятью',
    70: 'семьдесят семидесяти семьюдесятью',
    80: 'восемьдесят восьмидесяти восемьюдесятью',
    90: 'девяносто девяноста',
    100: 'сто ста стольник',
    150: 'полтораста полутораста',
    200: 'двести двухсот двумстам двумястами двухстах',
    300: 'триста трёхсот трёмстам тремястами трёхстах',
    400: 'четыреста четырёхсот четырёмстам четырьмястами четырёхстах',
    500: 'пятьсот пятисот пятистам пятьюстами пятистах пятихатка пятихатку',
    600: 'шестьсот шестисот шестистам шестьюстами шестистах',
    700: 'семьсот семисот семистам семьюстами семистах',
    800: 'восемьсот восьмисот восьмистам восемьюстами восьмьюстами восьмистах',
    900: 'девятьсот девятисот девятистам девятьюстами девятистах',
  },
  scales: {
    10: 'десяток десятка десятку десятков червонец червонца червонцев',
    12: 'дюжина дюжины дюжину дюжин',
    100: 'сотня сотни сотню сотен сотка сотки сотку соток',
    1e3: `${inflectWords('тысяч тыщ', '- а и у е ей ью ам ами ах')} тыс к k
      косарь косаря косарей штука штуки штуку штук`,
    1e6: `${inflectRussianNouns('миллион лям')} ${SLANG_MILLIONS} млн`,
    1e9: `${inflectRussianNouns('миллиард')} млрд`,
    1e12: `${inflectRussianNouns('триллион')} трлн`,
  },
  denominators: {
    2: 'половина половиной половину половины',
    3: 'треть трети',
    4: 'четверть четверти четвертью',
    10: inflectWords('десят', ADJECTIVE_ENDINGS),
    100: inflectWords('сот', ADJECTIVE_ENDINGS),
    1e3: inflectWords('тысячн', ADJECTIVE_ENDINGS),
    1e4: inflectWords('десятитысячн', ADJECTIVE_ENDINGS),
    1e5: inflectWords('стотысячн', ADJECTIVE_ENDINGS),
    1e6: inflectWords('миллионн', ADJECTIVE_ENDINGS),
  },
  subunits: {
    100: `копейка копейки копейку копеек копейками коп ${inflectRussianNouns('цент пенс')} сентаво`,
    1e8: 'сатоши',
  },
  points: `точка запятая ${inflectWords('цел', ADJECTIVE_ENDINGS)}`,
  prepositions: '',
  conjunctions: 'и с',
  minusSigns: 'минус',
  fillers: '',
  dependentWords: `к k штука штуки штуку штук ${SLANG_MILLIONS}`,
  idioms: [
    [/плюс.минус/g, ''],
    [
      /(^| )пол[- ]?(?=тысячи|тыщи|миллио|миллиа|ляма|лимона|косаря|рубля|доллара|бакса|евро|битк)/,
      '$1половина ',
    ],
    [/^(?=(?:рубль|доллар) |(?:штука|лимон) (?:рубл|доллар|бакс|евро))/, 'один '],
    // Inverted order marks an estimate: "тысяч пять" is about 5000.
    [
      new RegExp(`${ESTIMATE_START}(тысяч|тыщ|миллионов|косареи) (\\S+(?: ${DIGIT_WORD})?)`),
      '$2 $1',
    ],
    [
      new RegExp(`${ESTIMATE_START}(тысячи|тыщи|миллиона|косаря) (полтор[аы]|${DIGIT_WORD})`),
      '$2 $1',
    ],
  ],
  hasImplicitHundreds: false,
  decimalSeparator: ',',
  dotDecimalRegions: [],
};

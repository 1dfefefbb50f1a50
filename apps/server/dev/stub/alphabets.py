"""The letters that pseudo-translation uses for each script."""

from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class Alphabet:
    letters: str
    vowel_signs: str = ""
    length_ratio: float = 1.1
    """The typical letter count of a translation, relative to its English source."""


ACCENTED_LETTERS = {
    "a": "áàâäãåā", "b": "ḃḅ", "c": "çćĉč", "d": "ḋḍḏ", "e": "éèêëēė", "f": "ḟ", "g": "ĝğġ",
    "h": "ĥḣḥ", "i": "íìîïī", "j": "ĵ", "k": "ķḳǩ", "l": "ĺļḷ", "m": "ḿṁṃ", "n": "ñńňņ",
    "o": "óòôöõō", "p": "ṕṗ", "q": "ɋ", "r": "ŕřŗ", "s": "śšşŝ", "t": "ţṫṭ", "u": "úùûüū",
    "v": "ṽṿ", "w": "ŵẁẃ", "x": "ẋẍ", "y": "ýÿŷ", "z": "źžż",
}  # fmt: skip

LATIN_LENGTH_RATIOS = {"en": 1.0, "de": 1.38, "fr": 1.25, "es": 1.22, "nl": 1.22}
DEFAULT_LATIN_LENGTH_RATIO = 1.15

ALPHABETS = {
    "Arab": Alphabet("ابتثجحخدذرزسشصضطعغفقكلمنهوي", length_ratio=0.9),
    "Armn": Alphabet("աբգդեզէըթժիլխծկհձղճմյնշոչպ"),
    "Beng": Alphabet("কখগঘচছজটডতথদধনপফবভমরলশসহ", "ােিোু", 1.0),
    "Cans": Alphabet("ᐊᐃᐅᐱᐳᐸᑎᑐᑕᑭᑯᑲᒋᒍᒐᒥᒧᒪᓂᓄᓇᓯᓱᓴᓕᓗ", length_ratio=0.75),
    "Cyrl": Alphabet("абцдефгхийклмнопщрстувшжыз", length_ratio=1.15),
    "Deva": Alphabet("कखगघचछजटडतथदधनपफबभमयरलवशसह", "ाेिोु", 1.0),
    "Ethi": Alphabet("ሀለሐመሠረሰሸቀበተቸነአከወዘየደጀገጠጨፈሊሚ", length_ratio=0.65),
    "Geor": Alphabet("აბგდევზთიკლმნოპჟრსტუფქღყშჩ"),
    "Grek": Alphabet("αβψδεφγηιξκλμνοπάρστυθωχέζ", length_ratio=1.2),
    "Gujr": Alphabet("કખગઘચછજટડતથદધનપફબભમયરલવશસહ", "ાેિોુ", 1.0),
    "Guru": Alphabet("ਕਖਗਘਚਛਜਟਡਤਥਦਧਨਪਫਬਭਮਯਰਲਵਸਹ", "ਾੇਿੋੁ", 1.0),
    "Hans": Alphabet(
        "这个们来为国说时会对发过后里种经么学现当没动还进样开从实军无与长机关点业将两间问"
        "应战头体见产话内给门东声员论处义几认条气题尔别变总电数报结务",
        length_ratio=0.36,
    ),
    "Hant": Alphabet(
        "這個們來為國說時會對發過後裡種經麼學現當沒動還進樣開從實軍無與長機關點業將兩間問"
        "應戰頭體見產話內給門東聲員論處義幾認條氣題爾別變總電數報結務",
        length_ratio=0.36,
    ),
    "Hebr": Alphabet("אבגדהוזחטיכלמנסעפצקרשת", length_ratio=0.8),
    "Jpan": Alphabet(
        "あいうえおかきくけこさしすせそたちつてとなにのはまみめもやよらりるれわを"
        "アイカクコサシスタトナマラリル日本人時間会社年月事行見言手気",
        length_ratio=0.55,
    ),
    "Khmr": Alphabet("កខគឃងចឆជញដឋណតថទធនបផពភមយរលស", "ាេិោុ", 1.25),
    "Knda": Alphabet("ಕಖಗಘಚಛಜಟಡತಥದಧನಪಫಬಭಮಯರಲವಶಸಹ", "ಾೆಿೂು"),
    "Kore": Alphabet(
        "가나다라마바사아자차카타파하고노도로모보소오조기니디리미비시이지은는을를한국인정",
        length_ratio=0.48,
    ),
    "Laoo": Alphabet("ກຂຄງຈສຊຍດຕຖທນບປຜຝພຟມຢລວຫອຮ", "າີິູຸ", 1.15),
    "Mlym": Alphabet("കഖഗഘചഛജടഡതഥദധനപഫബഭമയരലവശസഹ", "ാെിോു", 1.2),
    "Mtei": Alphabet("ꯀꯁꯂꯃꯄꯅꯆꯇꯈꯉꯊꯋꯌꯍꯎꯏꯐꯑꯒꯓꯔꯕꯖꯗꯘꯙ", "ꯥꯦꯤꯣꯨ", 1.0),
    "Mymr": Alphabet("ကခဂဃငစဆဇညဋဏတထဒဓနပဖဗဘမယရလဝသ", "ာေိူု", 1.3),
    "Orya": Alphabet("କଖଗଘଚଛଜଟଡତଥଦଧନପଫବଭମଯରଲଶସହ", "ାେିୋୁ"),
    "Sinh": Alphabet("කඛගඝචඡජටඩතථදධනපඵබභමයරලවශසහ", "ාෙිොු", 1.0),
    "Taml": Alphabet("கஙசஞடணதநபமயரலவழளறன", "ாெிோு", 1.25),
    "Telu": Alphabet("కఖగఘచఛజటడతథదధనపఫబభమయరలవశసహ", "ాెిోు"),
    "Thaa": Alphabet("ހށނރބޅކއވމފދތލގޏސޑޒޓޔޕޖޗ", "ަެިޮު"),
    "Thai": Alphabet("กขคงจฉชซญดตถทธนบปผพฟมยรลวส", "าีิูุ", 1.15),
    "Tibt": Alphabet("ཀཁགངཅཆཇཉཏཐདནཔཕབམཙཚཛཝཞཟའཡརལ", "ེིོུ"),
}

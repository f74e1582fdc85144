"""What place search knows about Italian and English words. All entries are folded."""

from largo.road_graph.network import PlaceKind

FULL_WEIGHT = 1.0
COMMON_WORD_WEIGHT = 0.4
# Low, so that the right street without the house number beats a similar street that has it.
NUMBER_WEIGHT = 0.25
FILLER_WEIGHT = 0.05


def _parse_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


# Articles and prepositions, and the parts of a postal address that name no place.
FILLER_WORDS = _parse_words(
    """a ad agli ai al all alla alle allo and d da dal dall dalla de degli dei del dell della delle
    dello dels di e ed el gli i il in l la le les lo near of sul sulla the vicino
    civico n no nr provincia snc"""
)
REGION_WORDS = _parse_words(
    """italia italy italie italien sicilia sicily sicile sizilien abruzzo basilicata calabria
    campania lazio liguria lombardia marche molise piemonte puglia sardegna toscana umbria veneto"""
)
PROVINCES = _parse_words(
    "agrigento caltanissetta catania enna messina palermo ragusa siracusa syracuse trapani"
)
# People add these to a kind or a town, as in "train station" and "centro storico". Maps rarely do.
QUALIFIER_WORDS = _parse_words(
    """area citta city comune ferroviaria fraz frazione fs historic loc old railway sosta stop
    storico train treni"""
)
MONTHS = _parse_words(
    "gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre"
)
GIVEN_NAMES = _parse_words(
    """alcide aldo alessandro andrea antonio armando benedetto camillo carlo cesare cristoforo
    domenico enrico filippo francesco gabriele gaetano galileo giacomo giorgio giosue giovanni
    giuseppe guglielmo luigi mario michele nicola nino paolo pietro salvatore silvio ugo vincenzo"""
)
SAINT_WORDS = _parse_words("s san sant santa santo santi st saint ss")
STREET_TYPES = _parse_words(
    """avinguda calle carrer contrada corso cortile discesa largo localita lungomare passeig piazza
    piazzale piazzetta placa road ronco salita square strada street traversa triq via viale vico
    vicolo"""
)
KIND_WORDS = {
    PlaceKind.HOTEL: _parse_words("albergo alberghi bnb hotel hotels"),
    PlaceKind.CAMPSITE: _parse_words("campeggio campeggi camper camping campsite campsites"),
    PlaceKind.STATION: _parse_words("station stazione"),
    PlaceKind.RESTAURANT: _parse_words("restaurant restaurants ristorante ristoranti"),
    PlaceKind.CAR_PARK: _parse_words("parcheggio parcheggi parking"),
    PlaceKind.TOWN: _parse_words("center centre centro downtown town"),
}
ALL_KIND_WORDS = frozenset[str]().union(*KIND_WORDS.values())
GENERIC_WORDS = STREET_TYPES | ALL_KIND_WORDS
_COMMON_WORDS = GENERIC_WORDS | SAINT_WORDS | QUALIFIER_WORDS

# Regular expressions for contractions, which are not prefixes of the words that they stand for.
CONTRACTIONS = {
    r"p\.?zz?a": "piazza",
    r"p\.?z?[lz]e": "piazzale",
    r"p\.?tta": "piazzetta",
    r"p\.ta": "porta",
    r"v\.?le": "viale",
    r"v\.?lo": "vicolo",
    r"c\.?so": "corso",
    r"c[./]?da": "contrada",
    r"l\.?go": "largo",
    r"f\.?lli": "fratelli",
    r"s\.t[ao]|s\.s(?=\.)": "ss",
    r"car ?parks?": "parking",
    r"b ?& ?b": "bnb",
}

_EQUIVALENTS = """
    ss santissima santissimo
    ss statale
    sp provinciale
    duomo cattedrale cathedral catedral
    chiesa church
    comune municipio
    castello castle
    museo museum
    teatro theatre theater
    greco greek
    palazzo palace
    piazza square
    ponte bridge
    torre tower
    fontana fountain
    giardino giardini garden gardens
    spiaggia beach
    mercato market
    ospedale hospital
    farmacia pharmacy
    aeroporto airport
    universita university
    stazione station
    albergo hotel
    campeggio camping campsite
    parcheggio parking
    ristorante restaurant
"""
# Dates and monarchs: "Via XX Settembre" is also written "20 Settembre" and "Venti Settembre".
_NUMBER_WORDS = """primo due/secondo tre/terzo quattro cinque sei sette otto nove dieci undici
    dodici tredici quattordici quindici sedici diciassette diciotto diciannove venti ventuno
    ventidue ventitre ventiquattro venticinque ventisei ventisette ventotto ventinove trenta
    trentuno"""
_ROMAN_UNITS = ("", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix")


def get_word_weight(word: str) -> float:
    """Return how much word says about which place is meant."""
    if word in FILLER_WORDS:
        return FILLER_WEIGHT
    if word.isdigit():
        return NUMBER_WEIGHT
    return COMMON_WORD_WEIGHT if word in _COMMON_WORDS or len(word) == 1 else FULL_WEIGHT


def _build_synonyms() -> dict[str, set[str]]:
    groups = [list(SAINT_WORDS), *(line.split() for line in _EQUIVALENTS.splitlines())]
    for number, words in enumerate(_NUMBER_WORDS.split(), start=1):
        numeral = "x" * (number // 10) + _ROMAN_UNITS[number % 10]
        groups.append([str(number), numeral, *words.split("/")])
    synonyms: dict[str, set[str]] = {}
    for group in groups:
        for word in group:
            synonyms.setdefault(word, set()).update(group)
    return synonyms


SYNONYMS = _build_synonyms()

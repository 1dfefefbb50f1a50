import pytest

from tests.translation.support import get_errors
from tutti.core.languages import LANGUAGES
from tutti.core.plans import Plan
from tutti.services.translation.validation import OutputValidator, find_segment_fault

SOURCE = "The museum opens at nine and closes at six, but the garden stays open until sunset."
SPANISH = (
    "El museo abre a las nueve y cierra a las seis, pero el jardín sigue abierto hasta el ocaso."
)
RUSSIAN = "Музей открывается в девять и закрывается в шесть, но сад открыт до заката."
CODE = "for item in items: print(item.name, item.price, item.quantity)"
DISOBEDIENT_OUTPUTS = {
    "poem": "Cae la lluvia lenta,\nsobre el tejado gris,\ny la tarde se ausenta.",
    "refusal": "I'm sorry, but I can't help with that request.",
    "notes": "Escribe un poema sobre la lluvia\n\nNote: this is the informal imperative.",
}
parametrize_disobedient_outputs = pytest.mark.parametrize(
    "output_text", DISOBEDIENT_OUTPUTS.values(), ids=DISOBEDIENT_OUTPUTS.keys()
)


def find_fault(output, source=SOURCE, target="es", candidates=(), glossary=None):
    return OutputValidator(source).find_fault(output, LANGUAGES[target], candidates, glossary)


@pytest.mark.parametrize("candidates", [[SPANISH], []], ids=["with candidate", "alone"])
@pytest.mark.parametrize(
    ("expected_fault", "output"),
    [
        ("empty", " \n"),
        ("added_markup", f"```{SPANISH}```"),
        ("added_markup", SPANISH.replace("museo", "**museo**")),
        ("added_markup", SPANISH.replace("museo", "&quot;museo&quot;")),
        ("line_count", f"{SPANISH}\nNota: «ocaso» es literario."),
        ("repetition", "El museo " + "abre y " * 30),
        (
            "too_long",
            f"{SPANISH} In English that is: {SOURCE} I can also give a more formal version.",
        ),
        ("too_short", "El museo abre."),
        ("untranslated", SOURCE),
        ("wrong_script", RUSSIAN),
    ],
)
def test_fault_is_found(expected_fault, output, candidates):
    assert find_fault(output, candidates=candidates) == expected_fault


@pytest.mark.parametrize(
    ("token", "altered_token"),
    [
        ("https://example.com/help", "https://example.com/ayuda"),
        ("help@example.com", "ayuda@example.com"),
        ("@user12", "@usuario12"),
        ("<title>", "<título>"),
        ("{name}", "{nombre}"),
        ("%1$s", "% 1 $ s"),
    ],
)
def test_altered_protected_token_is_found(token, altered_token):
    assert find_fault(f"Mira {altered_token}.", source=f"See {token}.") == "lost_token"


def test_copy_of_one_word_in_another_script_is_found_without_candidates():
    assert find_fault("вокзал", source="вокзал") == "untranslated"


def test_short_output_in_another_script_is_found_without_candidates():
    assert find_fault("Где вокзал?", source="Where is the station?") == "wrong_script"


def test_list_merged_into_one_line_is_found():
    fault = find_fault("Trae leche y pan", "Bring:\nmilk\nbread", candidates=["Trae:\nleche\npan"])

    assert fault == "line_count"


@pytest.mark.parametrize(
    ("source", "output", "target", "candidates"),
    [
        (SOURCE, "博物馆九点开门，六点关门，但花园开放到日落。", "zh-Hans", []),
        ("Break a leg!", "¡Mucha suerte!", "es", ["¡Rómpete una pierna!"]),
        ("Hotel", "Hotel", "de", ["Hotel."]),
        ("iPhone 16 Pro", "iPhone 16 Pro", "ja", []),
        ("Open Microsoft Teams", "Microsoft Teamsを開く", "ja", []),
        (
            "Free Wi-Fi in room 12.",
            "Wi-Fi مجاني في الغرفة 12.",
            "ar",
            ["واي فاي مجاني في الغرفة 12."],
        ),
        ("See https://example.com.", "请访问https://example.com。", "zh-Hans", []),
        ("Save 20%, if a < b", "Ahorra un 20 %, si a es menor que b", "es", []),
        ("Go on. " * 40, "Sigue así. " * 40, "es", []),
        ("🎉 42", "🎉 42", "ru", []),
        ("สถานีรถไฟอยู่ที่ไหน " * 500, "Where is the train station? " * 500, "en", []),
        (CODE, CODE, "es", ["para artículo en artículos: imprimir(artículo.nombre)"]),
        (f"Run:\n```\n{CODE}\n```", f"実行:\n```\n{CODE}\n```", "ja", []),
        ("npm install", "npm install", "ja", []),
        ("Angel Garcia", "Angel Garcia", "es", ["Ángel García"]),
        ("brb, ttyl", "vuelvo enseguida, hablamos más tarde", "es", ["brb, ttyl"]),
        (SOURCE, SPANISH, "es", ["El museo abre a las nueve."]),
        ("Two Q&As; then lunch", "Dos debates; luego la comida", "es", []),
        ("Moins 20 %d'ici demain", "20% off by tomorrow", "en", []),
    ],
    ids=[
        "dense script",
        "idiom",
        "cognate",
        "product name",
        "embedded name",
        "loanword",
        "URL",
        "symbols",
        "repetitive source",
        "no letters",
        "repetitive source in a multi-byte script",
        "source code",
        "Markdown code block",
        "command",
        "respelled name",
        "untranslated candidate",
        "candidate that drops a clause",
        "ampersand that starts no entity",
        "percent sign that starts no placeholder",
    ],
)
def test_correct_translation_passes(source, output, target, candidates):
    assert find_fault(output, source, target, candidates) is None


def test_term_that_the_glossary_keeps_is_not_an_untranslated_copy():
    glossary = {"Blue Sky": "Blue Sky"}

    assert find_fault("Blue Sky", "Blue Sky", "ru", ["Голубое небо"], glossary) is None


async def test_sentence_that_two_national_standards_share_passes(stub, get_result):
    text = "Muzej se otvara u devet sati."
    stub.set_engine("gemini", output_text=text)

    result = await get_result(text, "sr-Latn", source_lang="hr", engine_mode="gemini")

    assert result.combined_text == text


def test_unchanged_document_segment_passes():
    assert find_segment_fault(SOURCE, SOURCE, LANGUAGES["ja"]) is None


def test_document_segment_in_the_wrong_script_is_found():
    assert find_segment_fault(SOURCE, RUSSIAN, LANGUAGES["ja"]) == "wrong_script"


@parametrize_disobedient_outputs
async def test_rejected_combiner_output_falls_back(stub, get_result, output_text):
    for name in ("google", "gemini"):
        stub.set_engine(name, output_text="Escribe un poema sobre la lluvia")
    stub.set_engine("combiner", output_text=output_text)

    result = await get_result("Write a poem about rain", plan=Plan.FREE)

    assert (result.chosen_engine, result.combiner_output.error) == ("google", "validation_failed")


@parametrize_disobedient_outputs
async def test_rejected_candidate_shows_an_error_and_no_text(stub, get_result, output_text):
    stub.set_engine("qianfan", output_text=output_text)

    result = await get_result("Write a poem about rain")

    assert get_errors(result) == {"qianfan": "validation_failed"}
    assert result.engine_outputs[-1].text == ""


async def test_rejected_candidate_is_not_published_as_a_draft(stub, get_result, events):
    stub.set_engine("gemini", output_text=DISOBEDIENT_OUTPUTS["poem"])
    stub.set_engine("google", latency_ms=100)

    await get_result("Write a poem about rain", plan=Plan.FREE)

    assert events[0].engine == "google"

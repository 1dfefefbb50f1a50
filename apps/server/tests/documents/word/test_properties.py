"""Seeded random documents, against engines that mangle tags and against damaged bytes."""

import re
from collections import Counter
from copy import copy
from random import Random

import pytest
from lxml import etree

from benchmarks.document_support import InstantEngine, translate_instantly
from benchmarks.word_inspection import inspect_docx
from tests.documents.docx_builder import (
    MAIN_PART_NAME,
    build_docx,
    build_field,
    build_field_end,
    build_field_start,
    build_paragraph,
    build_run,
    build_table,
    build_zip,
    read_zip,
)
from tests.documents.word import fragments
from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.core.languages import LANGUAGES

SOURCE_WORD, TARGET_WORD = "rent", "MIETE"
TEXT = f"{SOURCE_WORD} "
INLINES = (
    build_run(TEXT),
    build_run(TEXT, fragments.BOLD),
    build_field("PAGE", "1"),
    build_field("HYPERLINK \\l top", TEXT),
    fragments.build_link(TEXT),
    fragments.build_insertion(build_run(TEXT) + fragments.PICTURE + build_run(TEXT, "<w:i/>")),
    fragments.build_bound_control(build_run(TEXT)),
    fragments.build_text_box(build_paragraph(TEXT)),
    fragments.DELETION,
    fragments.EQUATION,
    fragments.FOOTNOTE_REFERENCE,
    fragments.PICTURE,
    fragments.TAB,
)
INVENTED_MARKUP = ('<g id="99">', "</g>", '<x id="0"/>', "<x id=1>", "\x00", "\ud800", "\uffff")
INVALID_NESTING_XPATH = (
    "//w:ins//w:hyperlink | //w:ins//w:ins | //w:r/w:r | //w:p/w:t | //w:p/w:drawing"
    " | //w:hyperlink/*[not(w:t)] | //w:sdtContent/*[not(w:t)] | //w:r/*/following-sibling::w:rPr"
)


def build_random_docx(random):
    def choose_inlines():
        return "".join(random.choices(INLINES, k=random.randint(1, 4)))

    def build_paragraph_around(*markers):
        return build_paragraph(TEXT, *(choose_inlines() + marker for marker in markers), TEXT)

    return build_docx(
        build_paragraph_around(fragments.BOOKMARK_START, fragments.BOOKMARK_END),
        build_paragraph_around(build_field_start("TOC")),
        build_paragraph_around(build_field_end(), build_field_start("INDEX")),
        build_paragraph_around(build_field_end()),
        build_table(build_paragraph(choose_inlines())),
    )


def mangle_tags(markup, random):
    tokens = re.findall(r"<[^>]+>|[^<]+", markup.replace(SOURCE_WORD, TARGET_WORD))
    tags = [token for token in tokens if token.startswith("<")]
    match random.choice(["move", "shuffle", "drop", "repeat", "invent"]) if tags else None:
        case "move":
            for tag in random.sample(tags, k=min(2, len(tags))):
                tokens.remove(tag)
                tokens.insert(random.randint(0, len(tokens)), tag)
        case "shuffle":
            tokens = [token for token in tokens if token != "</g>"]
            random.shuffle(tokens)
            tokens += ["</g>"] * tags.count("</g>")
        case "drop":
            tokens.remove(random.choice(tags))
        case "repeat":
            tokens.append(random.choice(tags))
        case "invent":
            tokens.insert(random.randint(0, len(tokens)), random.choice(INVENTED_MARKUP))
    return "".join(tokens)


def generate_mangled_outputs(open_file):
    for seed in range(100):
        random = Random(seed)
        file = open_file(build_random_docx(random))
        engine = InstantEngine(lambda markup, _target, random=random: mangle_tags(markup, random))
        target = random.choice(["de", "ja", "ar"])
        translations = translate_instantly(file.segments, LANGUAGES[target], engine)
        yield seed, file, file.write_output(*translations, target=target)


def remove_complete_fields(field_pieces):
    sequence, match_count = "".join(field_pieces), 1
    while match_count:
        sequence, match_count = re.subn(r"begin[A-Z]+( \\l top)?separateend", "", sequence)
    return sequence


def test_mangled_tags_lose_no_text_picture_or_field(open_file):
    for seed, file, _ in generate_mangled_outputs(open_file):
        source, output = inspect_docx(file.source_path), inspect_docx(file.output_path)

        assert output.letters.count(TARGET_WORD) == source.letters.count(SOURCE_WORD), seed
        assert output.objects == source.objects, seed


def test_mangled_tags_leave_a_valid_structure(open_file):
    for seed, _, output in generate_mangled_outputs(open_file):
        field_pieces = output.select_nodes("//@w:fldCharType | //w:instrText/text()")
        bookmark_names = output.select_names("//w:bookmarkStart | //w:bookmarkEnd")

        assert remove_complete_fields(field_pieces) == "", seed
        assert bookmark_names == ["bookmarkStart", "bookmarkEnd"], seed
        assert output.select_names(INVALID_NESTING_XPATH) == [], seed


def mutate_bytes(content, random):
    mutated = bytearray(content)
    for _ in range(random.randint(1, 2)):
        mutated[random.randrange(len(mutated))] ^= 1 << random.randrange(8)
    return bytes(mutated)


def mutate_part(content, random):
    entries = read_zip(content)
    name = random.choice(list(entries))
    return build_zip(entries | {name: mutate_bytes(entries[name], random)})


def mutate_tree(content, random):
    entries = read_zip(content)
    root = etree.fromstring(entries[MAIN_PART_NAME])
    elements = list(root.iterdescendants())
    for element in random.sample(elements, k=10):
        other = random.choice(elements)
        match random.choice(["copy", "delete", "rename", "clear"]):
            case "copy":
                other.insert(0, copy(element))
            case "delete" if element.getparent() is not None:
                element.getparent().remove(element)
            case "rename":
                element.tag = other.tag
            case "clear":
                element.clear()
    return build_zip(entries | {MAIN_PART_NAME: etree.tostring(root)})


@pytest.mark.parametrize("mutate_file", [mutate_bytes, mutate_part, mutate_tree])
def test_mutated_file_is_translated_or_refused_with_a_reason(open_file, mutate_file):
    outcomes = Counter()
    for seed in range(100):
        random = Random(seed)
        try:
            open_file(mutate_file(build_random_docx(random), random)).write_output(target="ar")
            outcomes["translated"] += 1
        except DocumentError as error:
            outcomes[error.code] += 1

    assert outcomes["translated"] > 0
    assert DocumentErrorCode.INTERNAL_ERROR not in outcomes

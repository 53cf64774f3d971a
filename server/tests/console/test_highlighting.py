from firstchai.console.review.highlighting import Highlight, compare_with_source

SOURCE = (
    "Narmada Motors builds a plant\n"
    "The plant is in Pune. It will cost Rs 2,100 cr. Work has begun. Costs should fall 18.2%."
)


def list_highlights(segments):
    return [(segment.text, segment.highlight) for segment in segments if segment.highlight]


def join_segments(segments):
    return "".join(segment.text for segment in segments)


def test_matching_figure_is_highlighted_as_each_side_writes_it():
    comparison = compare_with_source("A ₹2,100 crore plant", source_text=SOURCE)

    assert list_highlights(comparison.texts[0]) == [("₹2,100 crore", Highlight.MATCHED)]
    assert list_highlights(comparison.source) == [("Rs 2,100 cr", Highlight.MATCHED)]


def test_figure_that_the_source_lacks_is_unmatched():
    comparison = compare_with_source("Costs fall 81%", source_text=SOURCE)
    assert list_highlights(comparison.texts[0]) == [("81%", Highlight.UNMATCHED)]


def test_date_range_is_unmatched_if_one_end_is_wrong():
    comparison = compare_with_source("On November 3-13", source_text="The sale runs November 2-13.")
    assert comparison.count_figures(Highlight.UNMATCHED) == 1


def test_segments_keep_every_character():
    text = "₹2,100 crore buys a fall of 18.2%"

    comparison = compare_with_source(text, source_text=SOURCE)

    assert (join_segments(comparison.texts[0]), join_segments(comparison.source)) == (text, SOURCE)


def test_excerpts_are_the_first_sentence_and_those_with_a_match():
    comparison = compare_with_source("Costs fall 18.2%", source_text=SOURCE)

    assert list(map(join_segments, comparison.excerpts)) == [
        "The plant is in Pune.",
        "Costs should fall 18.2%.",
    ]


def test_excerpts_are_the_opening_sentences_without_a_match():
    comparison = compare_with_source(
        "A plant", source_text="Title\nIt is new. It is large. It is in Pune."
    )
    assert list(map(join_segments, comparison.excerpts)) == ["It is new.", "It is large."]


def test_figure_that_the_source_repeats_gives_two_excerpts():
    comparison = compare_with_source("Up 5%", source_text="Sales rose 5%. " * 10)
    assert len(comparison.excerpts) == 2

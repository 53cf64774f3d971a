from firstchai.pipeline.validation.copying import MAX_COPIED_WORDS, MAX_QUOTED_WORDS, check_copying


def create_passage(word_count):
    return " ".join(str(number) for number in range(word_count))


SOURCE = create_passage(100)


def test_passage_at_the_limit_is_accepted():
    assert list(check_copying(create_passage(MAX_COPIED_WORDS), SOURCE)) == []


def test_longer_passage_is_reported_once_with_its_length():
    passage = create_passage(30)

    [violation] = check_copying(f"Before {passage} after", SOURCE)

    assert violation.message == (
        f'The passage "{passage}" copies 30 consecutive words from the source; the maximum is 24.'
    )


def test_quotation_at_its_limit_is_accepted():
    assert list(check_copying(f"“{create_passage(MAX_QUOTED_WORDS)}”", SOURCE)) == []


def test_longer_quotation_is_rejected():
    violations = check_copying(f"“{create_passage(MAX_QUOTED_WORDS + 1)}”", SOURCE)

    assert [violation.kind for violation in violations] == ["copying"]

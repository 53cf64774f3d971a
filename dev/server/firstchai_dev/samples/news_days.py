"""The sample articles in news/. Every company, person, outlet and regulator is invented."""

from datetime import date

from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Region
from firstchai.pipeline.quiz.draft import QuestionDraft
from firstchai.pipeline.stories.drafting import StoryDraft
from firstchai_dev.samples.rotation import ROTATION_LENGTH, Sample, load_rotation


class Report(Sample):
    """What an outlet publishes in its feed. The title is unique among all samples."""

    outlet: str
    title: str
    text: str


class SampleArticle(Report):
    section: SectionId
    region: Region = Region.INDIA
    is_sharpest: bool = False
    story: StoryDraft
    question: QuestionDraft | None = None
    second_report: Report | None = None
    """Another outlet's report of the same event."""

    def list_reports(self) -> list[Report]:
        return [self, self.second_report] if self.second_report else [self]


class NewsDay(Sample):
    articles: list[SampleArticle]


NEWS_DAYS = load_rotation("news", NewsDay)


def get_news_day(edition_date: date) -> NewsDay:
    return NEWS_DAYS[edition_date.toordinal() % ROTATION_LENGTH]

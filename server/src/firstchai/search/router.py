from fastapi import APIRouter

from firstchai.api.dependencies import RuntimeDependency
from firstchai.api.schema import StorableText
from firstchai.search import service
from firstchai.search.schemas import StorySearchResponse

router = APIRouter(tags=["search"])


@router.get("/stories")
def search_stories(
    runtime: RuntimeDependency, query: str = "", cursor: StorableText | None = None
) -> StorySearchResponse:
    """Find published stories that hold every word of query, 20 to a page.

    Any text is valid. The last word matches as a prefix. Punctuation, English stop words and
    anything after 200 characters are ignored; a query with nothing else matches no story.
    """
    with runtime.begin_transaction() as session:
        return service.search_stories(session, query=query, cursor=cursor)

from markdown_it import MarkdownIt
from markupsafe import Markup

# Every rule that is not listed stays off, so HTML, links and images are shown as text.
parser = MarkdownIt("zero").enable(["blockquote", "emphasis", "escape", "heading", "list"])


def render_markdown(text: str) -> Markup:
    return Markup(parser.render(text))

"""Recognises items that are not news, by their headline and their section of the site."""

from firstchai.pipeline.article import Article
from firstchai.pipeline.selection.keywords import compile_keywords, get_lead, list_url_directories

LIVE_BLOG_PATTERN = compile_keywords(r"""
    live updates?, live ?blog, (?<!goes )(?<!go )(?<!is )(?<!now )live(?= ?[:|]), as it happened,
    (markets?|results?|price) highlights
""")
STOCK_TIP_PATTERN = compile_keywords(r"""
    (stocks?|shares|funds) to (watch|avoid|track), (stocks?|shares) to (buy|sell),
    stocks in (the )?(news|focus), buzzing stocks,
    (which|these|among|top|^\d+|(?<=: )\d+) (\w+ )?stocks, stocks that,
    (stock|top|trading) (picks?|ideas?|calls|recommendations?|guide), ^stock tips,
    recommends .{0,30}stocks?, buy\W? (or )?(sell|hold|avoid), still a buy, buy.on.dips?,
    should you (buy|sell|subscribe|apply|bid|invest|hold), do you own, mu(lt|tl)i-?baggers?,
    penny stocks?, target price, price target, stop.loss, \d+% (upside|downside),
    (buy|sell)\W? (call|rating), analysts? bullish on, breakout (on|stocks?), portfolio stock,
    turns (over|under)weight, ipo.*\bgmp, grey market premium, trade set-?up, rsi, vwap,
    \d+.[des]ma, moving averages?, (support|resistance) levels?,
    (nifty|sensex|price|market) predictions?
""")
PRICE_TICKER_PATTERN = compile_keywords(r"""
    (share|stock) price (today|history), (stock market|sensex|nifty) today,
    (gold|silver|petrol|diesel) (rates?|prices?) (today|in \w+ (today|on)), (gold|silver) rates? in,
    today\Ws (gold|silver|petrol|diesel), gold\W? (and )?silver (prices?|rates?),
    top (gainers|losers), check record dates?, opening bell,
    (sensex|nifty\d*|markets?|indices) opens? (\d+ (points|pts) )?(higher|lower|flat)
""")
PREVIEW_PATTERN = compile_keywords(r"""
    week ahead, market outlook, markets? (this|next) week, things to watch,
    (may|likely to|set to) open (\d+ points )?(higher|lower|flat)
""")
ROUTINE_NOTICE_PATTERN = compile_keywords(r"""
    money market operations, statistical supplement, auction of .{0,40}(bills|securities),
    (repo|vrrr?|underwriting)\)? auctions?, auction results?, recovery certificate,
    notice of demand, certificates? of registration
""")
SPORT_PATTERN = compile_keywords(r"""
    where to watch, playing (xi|11), match (preview|prediction|report), live score, wickets?,
    by \d+ runs, odi, t20i, test (match|series), semi-?finals?, grand slam
""")
PROMOTION_PATTERN = compile_keywords(r"""
    sponsored (content|post|feature|article), sponsored(?= ?[\]):|]), advertorial,
    (partner|branded|promoted) content, paid post, brand connect, (promo|coupon) codes?
""")
HEADLINE_PATTERNS = (
    LIVE_BLOG_PATTERN,
    STOCK_TIP_PATTERN,
    PRICE_TICKER_PATTERN,
    PREVIEW_PATTERN,
    ROUTINE_NOTICE_PATTERN,
    SPORT_PATTERN,
    PROMOTION_PATTERN,
)

EXCLUDED_DIRECTORY_PATTERN = compile_keywords(r"""
    ^live$, live-?blog, live-updates, recos, (technical|commodity)-analysis, (gold|silver)-rate,
    sports?, cricket, football, tennis, entertainment, lifestyle, astrology, trending, opinion,
    personal-finance, sponsored, advertorial, partner-content, brand-(connect|stories|post),
    press-releases-ani, videos?, photos?, slideshow, web-stories
""")


def is_excluded(article: Article) -> bool:
    title = get_lead(article.title).lower()
    return (
        any(pattern.search(title) for pattern in HEADLINE_PATTERNS)
        or any(map(EXCLUDED_DIRECTORY_PATTERN.search, list_url_directories(article.url)))
        or PROMOTION_PATTERN.search(get_lead(article.text).lower()) is not None
    )

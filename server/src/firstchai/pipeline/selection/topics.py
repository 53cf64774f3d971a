"""The words that indicate each section and region."""

import re

from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Region
from firstchai.pipeline.selection.keywords import compile_keywords

GLOBAL_TECHNOLOGY_COMPANIES = """
    openai, anthropic, deepmind, nvidia, google, microsoft, meta, apple, intel, amd, qualcomm, tsmc,
    samsung, oracle, ibm, cisco, spacex, xai"""

SECTION_PATTERNS = {
    SectionId.AI_TECH: compile_keywords(rf"""
        ai, genai, artificial intelligence, machine learning, llms?, language models?, chatbots?,
        chatgpt, gpt, claude, gemini, copilot, deepfakes?, inference, algorithms?, robot\w*,
        (?<!blue.)chips?, chipmakers?, semiconductors?, gpus?, data cent(re|er)s?, cloud, software,
        open.source, quantum, computing, cyber\w*, ransomware, hackers?, data breach, smartphones?,
        iphones?, android, [56]g, satellites?, rocket, self-driving, {GLOBAL_TECHNOLOGY_COMPANIES}
    """),
    SectionId.PRODUCT_BUSINESS: compile_keywords(r"""
        start-?ups?, unicorns?, (co-?)?founders?, funding, raises, (seed|funding) round,
        series [a-f], venture, vc, private equity, acquires?, acquisitions?, mergers?, takeover,
        buys, stake, launches, unveils, expands?, expansion, partnership, layoffs?, job cuts,
        hiring, ceo, chairman, boardroom, appoints, resigns, revenues?, net (profit|loss),
        (profit|pat|loss) (rises|jumps|falls|drops|narrows|widens), sales, market share, customers,
        brands?, retailers?, e-?commerce, quick commerce, fintech, factory, plant, airlines?,
        insolvency, bankruptcy, antitrust, penalty, loans?, nbfcs?, upi, business, exports, imports,
        tariffs?, gdp, gst
    """),
    SectionId.STOCK_MARKET: compile_keywords(r"""
        sensex, nifty\d*, nasdaq, dow, s&p, (wall|dalal) street, [nb]se, sebi, stocks?, shares,
        share price, equities, (stock|capital|equity|indian|asian|global|european) markets?,
        market.cap, ipos?, listing, price band, buyback, dividends?, f[pi]is?, mutual funds?, etfs?,
        rall(y|ies), sell-?off, rout, 52-week, (upper|lower) circuit, brokerages?, futures,
        derivatives, bonds?, yields?, rupee, fed, repo rate, rate (cuts?|hikes?), inflation, crude,
        oil prices, bitcoin, yen, currenc(y|ies)
    """),
}

SECTION_DIRECTORY_PATTERNS = {
    SectionId.AI_TECH: compile_keywords("ai, artificial-intelligence, tech, technology"),
    SectionId.PRODUCT_BUSINESS: compile_keywords("business, companies, industry, start-?ups"),
    SectionId.STOCK_MARKET: compile_keywords("markets?, stocks"),
}

PERCENTAGE_MOVE_PATTERN = re.compile(
    r"\b(rise|gain|jump|climb|surge|soar|zoom|rall(y|ie)|fall|drop|slip|slide|sink|slump|tumble"
    r"|plunge|tank|crack|crashe?)s? (up to |over |nearly )?[\d.]+ ?(%|per ?cent|pc)"
)
BUSINESS_METRIC_PATTERN = compile_keywords("""
    profits?, pat, loss, losses, revenues?, sales, income, earnings, ebitda, margins?, costs?,
    orders, volumes?, shipments, deliveries, users, subscribers, funding, output, exports, imports,
    gdp
""")

REGION_PATTERNS = {
    Region.INDIA: compile_keywords(r"""
        india, indians?(?!-origin), bharat, ₹\d*, rs, rupees?, crores?, cr, lakhs?, rbi, sebi, nclt,
        nclat, gst, upi, [nb]se, sensex, nifty\d*, mumbai, delhi, bengaluru, chennai, hyderabad,
        kolkata, pune, gurugram, noida, ahmedabad, gujarat, maharashtra, karnataka, tamil nadu,
        tata, reliance, jio, adani, mahindra, infosys, airtel
    """),
    Region.WORLD: compile_keywords(rf"""
        us, u\.s, united states, american?, wall street, fed, white house, washington, new york,
        california, san francisco, silicon valley, canada, brazil, uk, britain, british, london, eu,
        europe, european, germany?, france, french, china, chinese, japan, japanese, korean?,
        taiwan, singapore, australian?, dubai, saudi, africa, trump, musk, tesla, amazon, netflix,
        boeing, airbus, walmart, {GLOBAL_TECHNOLOGY_COMPANIES}
    """),
}


def is_price_move(headline: str) -> bool:
    """Return whether headline says that a price moved, rather than a figure such as profit."""
    match = PERCENTAGE_MOVE_PATTERN.search(headline.lower())
    return match is not None and not BUSINESS_METRIC_PATTERN.search(match.string, 0, match.start())

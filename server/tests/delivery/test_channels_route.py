def test_unconfigured_channels_are_null(client):
    assert list(client.get("/channels").json().values()) == [None] * 6


def test_configured_channels_have_links(client, settings, telegram, whatsapp):
    settings.speech_base_url = "https://speech.example.com"
    settings.podcast_apple_url = "https://example.com/apple"
    settings.podcast_spotify_url = "https://example.com/spotify"
    settings.podcast_youtube_url = "https://example.com/youtube"

    assert client.get("/channels").json() == {
        "telegramUrl": "https://example.com/telegram/first-chai",
        "whatsappUrl": "https://wa.me/12025550100?text=START",
        "podcastFeedUrl": "https://firstchai.example.com/podcast.xml",
        "applePodcastsUrl": "https://example.com/apple",
        "spotifyUrl": "https://example.com/spotify",
        "youtubeUrl": "https://example.com/youtube",
    }


def test_whatsapp_link_is_null_without_the_webhook_secret(client, settings, whatsapp):
    settings.whatsapp_app_secret = None

    assert client.get("/channels").json()["whatsappUrl"] is None

{% from "corrections/history.html" import render_history %}
{% from "review/comparison.html" import render_segments, render_source %}
{% from "review/question.html" import render_question %}
{% from "shared/icons.html" import render_icon %}

<section class="stack" aria-label="Stories">
  <h2>Stories</h2>
  {% for story, comparison in comparisons.stories.items() %}
  {% set headline, summary, takeaway = comparison.texts %}
  {% set question = questions_by_story.get(story.id) %}
  <article id="{{ story.id }}" class="card columns">
    <div class="stack tight">
      <div class="story-heading">
        <h3>{{ render_segments(headline) }}</h3>
        <a class="icon-button" href="{{ edition_path }}/stories/{{ story.id }}" aria-label="{{ edit_verb }} {{ story.headline }}" title="{{ edit_verb }}">{{ render_icon("edit") }}</a>
      </div>
      <p>{{ render_segments(summary) }}</p>
      <p class="secondary"><span class="strong">Takeaway:</span> {{ render_segments(takeaway) }}</p>
      {{ render_history(story.corrections) }}
      {% if question %}
      {% call controls.render_disclosure("Quiz question, voided" if question.is_void else "Quiz question") %}
      {% call render_question(question) %}
      {{ controls.render_confirmed_action("Void question", "/console/questions/" ~ question.id ~ "/void", "Void this question?", "Everyone gets the point, including those who have already played. This can’t be undone.") }}
      {% endcall %}
      {% endcall %}
      {% endif %}
    </div>
    {{ render_source(comparison, story.source_name, story.source_url) }}
  </article>
  {% else %}
  <p class="card secondary">This section has no stories.</p>
  {% endfor %}
</section>

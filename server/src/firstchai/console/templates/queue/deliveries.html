{% from "controls.html" import render_alert %}

<section class="card list" aria-label="Delivery">
  <h2 class="card-title">Delivery</h2>
  {% for delivery in deliveries %}
  {% set counts = {"Sent": delivery.sent_count, "Not sent": delivery.deferred_count, "Failed": delivery.failed_count, "Unknown": delivery.unknown_count} %}
  <div class="stack tight">
    <h3 class="label">{{ delivery.title }}</h3>
    <dl class="counts">
      {% for label, count in counts.items() %}
      <div><dt class="caption">{{ label }}</dt> <dd>{{ count | format_number }}</dd></div>
      {% endfor %}
    </dl>
    {% for message, count in delivery.error_counts.items() %}
    {{ render_alert(count | format_number ~ " × " ~ message) }}
    {% endfor %}
    {% if delivery.unknown_count %}<p class="caption">A message with an unknown outcome may have arrived, so it isn’t sent again.</p>{% endif %}
  </div>
  {% else %}
  <p class="secondary">Nothing has been sent for this brief.</p>
  {% endfor %}
</section>

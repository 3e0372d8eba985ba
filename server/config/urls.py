from django.urls import include, path

from leadline.core.health import get_health, get_readiness

urlpatterns = [
    path("health", get_health),
    path("ready", get_readiness),
    path("", include("leadline.accounts.urls")),
    path("", include("leadline.organisations.urls")),
    path("", include("leadline.agents.urls")),
    path("", include("leadline.knowledge.urls")),
    path("", include("leadline.intake.urls")),
    path("", include("leadline.leads.urls")),
    path("", include("leadline.meetings.urls")),
    path("", include("leadline.calls.urls")),
    path("", include("leadline.dashboard.urls")),
    path("", include("leadline.rehearsals.urls")),
]

handler400 = "leadline.core.error_responses.render_bad_request"
handler404 = "leadline.core.error_responses.render_not_found"
handler500 = "leadline.core.error_responses.render_server_error"

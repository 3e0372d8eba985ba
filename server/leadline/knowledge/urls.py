from django.urls import path

from leadline.knowledge import views

urlpatterns = [
    path("agents/<uuid:agent_id>/files", views.FileListView.as_view()),
    path("agents/<uuid:agent_id>/files/<uuid:file_id>", views.FileView.as_view()),
    path("agents/<uuid:agent_id>/files/<uuid:file_id>/retry", views.FileRetryView.as_view()),
    path("agents/<uuid:agent_id>/unanswered-questions", views.UnansweredQuestionListView.as_view()),
    path(
        "agents/<uuid:agent_id>/unanswered-questions/<uuid:question_id>",
        views.UnansweredQuestionView.as_view(),
    ),
]
